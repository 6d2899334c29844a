import type { CrashReporter, KeyValueStorage } from '@/hooks/services/services';

const STORAGE_KEY = 'mitreline:crash-reports';
const MAX_REPORT_COUNT = 20;
const MAX_FIELD_LENGTH = 4000;

/** Stores the latest `MAX_REPORT_COUNT` errors on the device as JSON Lines. Nothing is sent. */
export function createCrashQueue(storage: KeyValueStorage): CrashReporter {
  let writeQueue = Promise.resolve();

  async function appendReport(error: Error): Promise<void> {
    const report = {
      time: new Date().toISOString(),
      message: error.message.slice(0, MAX_FIELD_LENGTH),
      stack: error.stack?.slice(0, MAX_FIELD_LENGTH),
    };
    const storedLines = (await storage.getItem(STORAGE_KEY))?.split('\n') ?? [];
    const lines = [...storedLines, JSON.stringify(report)].slice(-MAX_REPORT_COUNT);
    await storage.setItem(STORAGE_KEY, lines.join('\n'));
  }

  return {
    report(error) {
      writeQueue = writeQueue.then(() => appendReport(error)).catch(console.warn);
    },
  };
}
