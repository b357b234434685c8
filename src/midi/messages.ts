export const NOTE_OFF = 0x80;
export const NOTE_ON = 0x90;
export const CONTROL_CHANGE = 0xb0;

/** What MIDI asks of a keyboard that does not sense how fast a key rises. */
export const RELEASE_VELOCITY = 64;

/** Channels are 1 to 16: statusByte(NOTE_ON, 2) is 0x91. */
export function statusByte(kind: number, channel: number): number {
  return kind | (channel - 1);
}
