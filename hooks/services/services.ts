import type { View } from 'react-native';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

export interface ShareContent {
  title: string;
  text: string;
  pngBase64: string;
  fileName: string;
}

export interface ShareSheet {
  supportsText: boolean;
  /** Rejects if sharing is unavailable or fails. On cancellation it resolves or never settles. */
  shareContent: (content: ShareContent) => Promise<void>;
}

export interface CrashReporter {
  report: (error: Error) => void;
}

/** The app's device dependencies, injected by an entry point. */
export interface Services {
  storage: KeyValueStorage;
  /** Resolves to a base64 PNG of `view`, which must be laid out. */
  capturePng: (view: View) => Promise<string>;
  shareSheet: ShareSheet;
  /** Resolves to true if `text` was written to the clipboard. */
  copyText: (text: string) => Promise<boolean>;
  /** Undefined in a build that collects no crash reports. */
  crashReporter?: CrashReporter;
}
