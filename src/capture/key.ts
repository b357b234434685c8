import type { Note } from '../ideas/idea';
import { range } from '../music/numbers';
import { pitchClass } from '../music/pitches';
import { isInScale, SCALES, type Key, type ScaleId } from '../music/scales';
import { correlation, sum } from './statistics';

type HeldPitch = Pick<Note, 'pitch' | 'lengthBeats'>;

const PITCH_CLASSES = range(0, 11);
const MODES: ScaleId[] = [
  'mixolydian',
  'dorian',
  'harmonicMinor',
  'lydian',
  'phrygian',
  'melodicMinor',
];

/** How much of a tune each semitone above the tonic is expected to fill. */
function profileOf(scaleId: ScaleId): number[] {
  const weights = [5, 3, 3.5, 4.5, 4.5, 3.5, 3, 4.5, 3, 3.2, 3, 3];
  const { intervals } = SCALES[scaleId];
  return weights.map((weight, step) =>
    intervals.includes(step) ? weight : 1.5,
  );
}

/** Every key of these scales, the best match for the notes first. */
export function rankKeys(
  notes: readonly HeldPitch[],
  scaleIds: readonly ScaleId[] = ['major', 'minor'],
): Key[] {
  const held = PITCH_CLASSES.map(() => 0);
  for (const note of notes) held[pitchClass(note.pitch)] += note.lengthBeats;
  return scaleIds
    .flatMap(scaleId =>
      PITCH_CLASSES.map(keyRoot => ({
        key: { keyRoot, scaleId },
        match: correlation(
          [...held.slice(keyRoot), ...held.slice(0, keyRoot)],
          profileOf(scaleId),
        ),
      })),
    )
    .sort((a, b) => b.match - a.match)
    .map(({ key }) => key);
}

/** A mode on the same tonic that holds more of the notes than `key` does. */
export function suggestMode(notes: readonly HeldPitch[], key: Key): Key | null {
  const beatsOutside = (candidate: Key) =>
    sum(
      notes
        .filter(note => !isInScale(note.pitch, candidate))
        .map(note => note.lengthBeats),
    );
  const [best] = MODES.map(scaleId => ({ keyRoot: key.keyRoot, scaleId })).sort(
    (a, b) => beatsOutside(a) - beatsOutside(b),
  );
  return beatsOutside(best) < beatsOutside(key) / 2 ? best : null;
}
