import { useState } from 'react';
import type { View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { SHARE_MESSAGES } from '@/constants/wording';

import { fileStem } from '../bend/job-name';
import type { Report } from '../bend/report';
import { textTable } from '../bend/text-table';
import { useServices } from '../services/use-services';

const MESSAGE_DURATION_MS = 4000;

interface Sharing {
  /** A status message, cleared after `MESSAGE_DURATION_MS`. */
  message?: string;
  /** While defined, the caller renders this report off screen and passes the view to `shareView`. */
  pendingReport?: Report;
  copyTable: () => void;
  startShare: () => void;
  shareView: (view: View) => void;
}

export function useShare(report: Report): Sharing {
  const { capturePng, shareSheet, copyText } = useServices();
  const [pendingReport, setPendingReport] = useState<Report>();
  const [message, setMessage] = useState<string>();
  const scheduleClear = useDebouncedCallback(() => setMessage(undefined), MESSAGE_DURATION_MS);

  async function copyWithMessage(text: string, successMessage: string): Promise<void> {
    const isCopied = await copyText(text);
    setMessage(isCopied ? successMessage : SHARE_MESSAGES.copyFailed);
    scheduleClear();
  }

  async function shareView(view: View): Promise<void> {
    if (!pendingReport) return;
    const { name, tab } = pendingReport;
    const text = textTable(pendingReport);
    const fileName = `${fileStem(name)}-${tab}.png`;
    try {
      // Reset before the sheet opens, because `shareContent` may never settle on iOS.
      const pngBase64 = await capturePng(view).finally(() => setPendingReport(undefined));
      if (!shareSheet.supportsText) await copyWithMessage(text, SHARE_MESSAGES.imageOnly);
      await shareSheet.shareContent({ title: name, text, pngBase64, fileName });
    } catch {
      await copyWithMessage(text, SHARE_MESSAGES.unavailable);
    }
  }

  return {
    message,
    pendingReport,
    copyTable: () => copyWithMessage(textTable(report), SHARE_MESSAGES.copied),
    startShare: () => setPendingReport(report),
    shareView,
  };
}
