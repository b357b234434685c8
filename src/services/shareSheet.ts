export interface ShareSheet {
  /** `fileName` ends in `.mid`. Rejects when the sheet cannot open. */
  shareMidiFile(
    fileName: string,
    bytes: Uint8Array,
  ): Promise<'shared' | 'dismissed'>;
}
