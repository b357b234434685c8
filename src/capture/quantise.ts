import type { Note } from '../ideas/idea';
import { secondsToBeats, SIXTEENTH_BEATS } from '../music/beats';
import type { SungNote } from './sungNotes';
import type { Timing } from './tempo';

/** The take's loudest note, leaving some room above; its softest stays audible. */
const LOUDEST_VELOCITY = 110;
const SOFTEST_VELOCITY = 30;
/** A silence this short is a consonant, not a rest. */
const CONSONANT_SECONDS = 0.1;

/** Synths play loudness as the square of velocity, so this is the root. */
function velocityOf(rms: number, loudestRms: number): number {
  return Math.max(
    SOFTEST_VELOCITY,
    Math.round(LOUDEST_VELOCITY * Math.sqrt(rms / loudestRms)),
  );
}

/** Puts every sung note on the grid, at least a sixteenth long and clear of the next. */
export function quantise(
  sung: SungNote[],
  { bpm, positions }: Timing,
  offsetSemitones: number,
): Note[] {
  const loudestRms = Math.max(...sung.map(note => note.rms));

  function sixteenthsOf(note: SungNote, index: number): number {
    const beats = secondsToBeats(note.offsetSeconds - note.onsetSeconds, bpm);
    const held = Math.max(1, Math.round(beats / SIXTEENTH_BEATS));
    const next = sung.at(index + 1);
    if (!next) return held;
    const room = positions[index + 1] - positions[index];
    const runsOn = next.onsetSeconds - note.offsetSeconds < CONSONANT_SECONDS;
    return runsOn ? room : Math.min(held, room);
  }

  return sung.map((note, index) => ({
    pitch: Math.round(note.midi - offsetSemitones),
    startBeat: positions[index] * SIXTEENTH_BEATS,
    lengthBeats: sixteenthsOf(note, index) * SIXTEENTH_BEATS,
    velocity: velocityOf(note.rms, loudestRms),
  }));
}
