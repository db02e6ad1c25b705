import type { ShareSheet } from '../../src/services/types';

/** A browser has no share sheet: text goes to the clipboard and a file is downloaded. */
export const browserShareSheet: ShareSheet = {
  shareText: (_title, text) => navigator.clipboard.writeText(text),
  async shareFile({ fileName, content, mimeType }) {
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    anchor.download = fileName;
    anchor.click();
  },
};
