import { setImmediate } from 'node:timers/promises';

import { createCrashQueue } from '@/dev/crash-queue';

import { createFakeStorage } from '../support/fake-storage';

test('the queue keeps the latest 20 reports in order', async () => {
  const storage = createFakeStorage();
  const queue = createCrashQueue(storage);
  const messages = Array.from({ length: 25 }, (_, index) => `Error ${index}`);
  for (const message of messages) queue.report(new Error(message));
  await setImmediate();

  const lines = storage.entries['mitreline:crash-reports'].split('\n');
  expect(lines.map((line) => JSON.parse(line).message)).toEqual(messages.slice(5));
});
