/** The bytes of a Type 0 file, as Standard MIDI-File Format 1.1 describes them. */

export const TICKS_PER_BEAT = 480;

const FORMAT = 0;
const TRACK_COUNT = 1;
const HEADER_LENGTH = 6;
const META = 0xff;

export type TrackWriter = ReturnType<typeof createTrackWriter>;

export function asciiBytes(text: string): number[] {
  return text.split('').map(character => character.charCodeAt(0));
}

/** bigEndian(480, 2) is [0x01, 0xe0]. */
export function bigEndian(value: number, length: number): number[] {
  return [24, 16, 8, 0].slice(-length).map(shift => (value >> shift) & 0xff);
}

const FILE_START = [
  ...asciiBytes('MThd'),
  ...bigEndian(HEADER_LENGTH, 4),
  ...bigEndian(FORMAT, 2),
  ...bigEndian(TRACK_COUNT, 2),
  ...bigEndian(TICKS_PER_BEAT, 2),
  ...asciiBytes('MTrk'),
];

/** Events must be added in order of tick. */
export function createTrackWriter() {
  const bytes: number[] = [];
  let lastTick = 0;

  /** Seven bits a byte, the top bit set on all but the last: 480 is 0x83 0x60. */
  function addVariableLength(value: number, topBit = 0) {
    if (value > 0x7f) addVariableLength(value >> 7, 0x80);
    bytes.push((value & 0x7f) | topBit);
  }

  function moveTo(tick: number) {
    addVariableLength(tick - lastTick);
    lastTick = tick;
  }

  return {
    addNote(tick: number, status: number, pitch: number, velocity: number) {
      moveTo(tick);
      bytes.push(status, pitch, velocity);
    },

    addMeta(tick: number, type: number, data: number[]) {
      moveTo(tick);
      bytes.push(META, type);
      addVariableLength(data.length);
      bytes.push(...data);
    },

    fileBytes(): Uint8Array {
      const trackLength = bigEndian(bytes.length, 4);
      return new Uint8Array(FILE_START.concat(trackLength, bytes));
    },
  };
}
