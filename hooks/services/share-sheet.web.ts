import type { ShareSheet } from './services';

export const shareSheet: ShareSheet = {
  supportsText: true,
  async shareContent({ title, text, pngBase64, fileName }) {
    const bytes = Uint8Array.from(atob(pngBase64), (byte) => byte.charCodeAt(0));
    const files = [new File([bytes], fileName, { type: 'image/png' })];
    try {
      await navigator.share({ title, text, files });
    } catch (error) {
      const isCancelled = error instanceof DOMException && error.name === 'AbortError';
      if (!isCancelled) throw error;
    }
  },
};
