import type { ShareSheet } from '../../src/services/shareSheet';

/** Downloads the file where a phone would offer to share it. */
export const downloadSheet: ShareSheet = {
  shareMidiFile(fileName, bytes) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([bytes.slice()], { type: 'audio/midi' }),
    );
    link.download = fileName;
    link.click();
    return Promise.resolve('shared');
  },
};
