import type { Note } from '../ideas/idea';
import { range } from '../music/numbers';
import { pitchClass } from '../music/pitches';
import { isInScale, SCALES, type Key, type ScaleId } from '../music/scales';
import { correlation, sum } from './statistics';

type HeldPitch = Pick<Note, 'pitch' | 'lengthBeats'>;

const PITCH_CLASSES = range(0, 11);

/**
 * How much of a tune each semitone above the tonic fills, if its scale has it.
 * Tunes dwell on the tonic chord, and pass quickly over the seventh.
 */
const DEGREE_WEIGHTS = [2, 1, 1.2, 1.6, 1.6, 1, 1, 2, 0.7, 1, 0.7, 0.7];

/** Nudges to the correlation: tunes tend to open on the tonic chord, end on the tonic, and be major. */
const OPENING_BONUS = 0.05;
const ENDING_BONUS = 0.05;
const MAJOR_BONUS = 0.08;

/** A tune sets out its key in its first notes, and may wander later. */
const OPENING_NOTES = 8;
const OPENING_WEIGHT = 3;

/** Commonest first, which settles a tie. */
const MODES: ScaleId[] = [
  'mixolydian',
  'dorian',
  'harmonicMinor',
  'lydian',
  'phrygian',
  'melodicMinor',
];

function profileOf(scaleId: ScaleId): number[] {
  const { intervals } = SCALES[scaleId];
  return DEGREE_WEIGHTS.map((weight, semitones) =>
    intervals.includes(semitones) ? weight : 0,
  );
}

/** Time on each pitch class. The roots keep one long or repeated note from deciding the key. */
function histogramOf(notes: readonly HeldPitch[]): number[] {
  const weights = PITCH_CLASSES.map(() => 0);
  notes.forEach(({ pitch, lengthBeats }, index) => {
    const emphasis = index < OPENING_NOTES ? OPENING_WEIGHT : 1;
    weights[pitchClass(pitch)] += emphasis * Math.sqrt(lengthBeats);
  });
  return weights.map(Math.sqrt);
}

/** Every key of these scales, the best match for the notes first. */
export function rankKeys(
  notes: readonly HeldPitch[],
  scaleIds: readonly ScaleId[] = ['major', 'minor'],
): Key[] {
  const histogram = histogramOf(notes);
  const opening = notes.at(0)?.pitch ?? 0;
  const ending = notes.at(-1)?.pitch ?? 0;

  function matchesIn(scaleId: ScaleId) {
    const profile = profileOf(scaleId);
    return PITCH_CLASSES.map(keyRoot => {
      const fromTonic = [
        ...histogram.slice(keyRoot),
        ...histogram.slice(0, keyRoot),
      ];
      const opensOnChord = profile[pitchClass(opening - keyRoot)] > 1;
      const match =
        correlation(fromTonic, profile) +
        (opensOnChord ? OPENING_BONUS : 0) +
        (pitchClass(ending) === keyRoot ? ENDING_BONUS : 0) +
        (scaleId === 'major' ? MAJOR_BONUS : 0);
      return { key: { keyRoot, scaleId }, match };
    });
  }

  return scaleIds
    .flatMap(matchesIn)
    .sort((a, b) => b.match - a.match)
    .map(({ key }) => key);
}

/** The keys with the beats that each leaves out, fewest first; ties keep their order. */
function byBeatsOutside(notes: readonly HeldPitch[], keys: Key[]) {
  const beats = PITCH_CLASSES.map(() => 0);
  for (const note of notes) beats[pitchClass(note.pitch)] += note.lengthBeats;
  return keys
    .map(key => ({
      key,
      outside: sum(beats.filter((_, pitch) => !isInScale(pitch, key))),
    }))
    .sort((a, b) => a.outside - b.outside);
}

/** The keys besides `key`: those that hold more of the notes first, then the better match. */
export function nextBestKeys(notes: readonly HeldPitch[], key: Key): Key[] {
  const others = rankKeys(notes).filter(
    other => other.keyRoot !== key.keyRoot || other.scaleId !== key.scaleId,
  );
  return byBeatsOutside(notes, others).map(other => other.key);
}

/** A mode on the same tonic that takes in most of what `key` leaves out. */
export function suggestMode(notes: readonly HeldPitch[], key: Key): Key | null {
  const modes = MODES.map(scaleId => ({ keyRoot: key.keyRoot, scaleId }));
  const [best] = byBeatsOutside(notes, modes);
  const [current] = byBeatsOutside(notes, [key]);
  return best.outside < current.outside / 2 ? best.key : null;
}
