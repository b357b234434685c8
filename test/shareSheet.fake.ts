type Answer = 'shared' | 'dismissed' | 'broken';

export function fakeShareSheet(answer: Answer = 'shared') {
  const files: { fileName: string; bytes: Uint8Array }[] = [];

  const shareSheet = {
    answer,
    /** The files that left the phone. */
    files,
    async shareMidiFile(fileName: string, bytes: Uint8Array) {
      if (shareSheet.answer === 'broken') {
        throw new Error('The share sheet did not open');
      }
      if (shareSheet.answer === 'shared') files.push({ fileName, bytes });
      return shareSheet.answer;
    },
  };
  return shareSheet;
}
