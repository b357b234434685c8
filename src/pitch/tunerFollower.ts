import { median } from '../capture/statistics';
import type { PitchReading } from './pitchTracker';

/** One cycle of vibrato, so the needle rests at its centre. */
const SMOOTHED_FRAMES = 7;
/** The scrape of a pick or bow can pass for a note for two frames. */
const CONFIRMING_FRAMES = 3;
/** Wider than vibrato or a turning peg, and narrower than the next note. */
const SAME_NOTE_SEMITONES = 0.7;
/** Bridges a bow change or a fresh pluck, so the display does not blink. */
const HOLD_SECONDS = 0.35;

/** A level or a confidence that jumps within this many frames marks an attack. */
const ATTACK_FRAMES = 4;
const ATTACK_LEVEL_RATIO = 2;
const ATTACK_CONFIDENCE_DROP = 0.12;
const ATTACK_SECONDS = 0.2;
/** A note under this confidence is sinking into noise, which shakes it anyway. */
const CLEAR_CONFIDENCE = 0.95;
/** Under this share of its loudest, a note is dying away. */
const FADING_SHARE = 0.9;
/** A stiff string's overtones lie this near to whole multiples of its pitch. */
const OVERTONE_SEMITONES = 0.3;
/** Higher multiples lie so close together that any note would pass for one. */
const HIGHEST_MULTIPLE = 5;

/** Tells a sound that is only dying away from one that was just played. */
function createFadeWatch() {
  let recent: PitchReading[] = [];
  let attackSeconds = 0;
  let loudest = 0;

  return function isFading(frame: PitchReading): boolean {
    const isAttack = recent.some(
      ({ rms, confidence }) =>
        frame.rms > rms * ATTACK_LEVEL_RATIO ||
        frame.rms < rms / ATTACK_LEVEL_RATIO ||
        (confidence > CLEAR_CONFIDENCE &&
          frame.confidence < confidence - ATTACK_CONFIDENCE_DROP),
    );
    recent = [...recent, frame].slice(-ATTACK_FRAMES);
    if (isAttack) attackSeconds = frame.seconds;
    loudest = isAttack ? frame.rms : Math.max(loudest, frame.rms);
    return (
      frame.seconds - attackSeconds > ATTACK_SECONDS &&
      frame.rms < FADING_SHARE * loudest
    );
  };
}

/** Moves a whole multiple or fraction of `note` back onto it: 52.1 on 40 is 40.1. */
function foldOnto(note: number, midi: number): number {
  const multiple = Math.round(2 ** (Math.abs(midi - note) / 12));
  if (multiple > HIGHEST_MULTIPLE) return midi;
  const folded = midi - Math.sign(midi - note) * 12 * Math.log2(multiple);
  return Math.abs(folded - note) < OVERTONE_SEMITONES ? folded : midi;
}

function agrees(pitches: number[], midi: number): boolean {
  return pitches.some(pitch => Math.abs(pitch - midi) < SAME_NOTE_SEMITONES);
}

/** Turns the tracker's restless frames into the one pitch that is being played. */
export function createTunerFollower() {
  const isFading = createFadeWatch();
  let held: number[] = [];
  let rival: number[] = [];
  let heardSeconds = 0;

  function hear(midi: number, seconds: number) {
    if (agrees(held, midi)) {
      held = [...held, midi].slice(-SMOOTHED_FRAMES);
    } else {
      rival = agrees(rival, midi) ? [...rival, midi] : [midi];
      if (rival.length < CONFIRMING_FRAMES) return;
      held = rival;
    }
    rival = [];
    heardSeconds = seconds;
  }

  /** Fractional MIDI; null when nothing is being played. */
  const pitch = () => (held.length > 0 ? median(held) : null);

  return {
    pitch,

    follow(frame: PitchReading): void {
      const { midi, seconds } = frame;
      // A dying string's overtone can outlast its fundamental. It is no new note.
      const fadingNote = isFading(frame) ? pitch() : null;
      if (midi === null) rival = [];
      else if (fadingNote === null) hear(midi, seconds);
      else hear(foldOnto(fadingNote, midi), seconds);
      if (seconds - heardSeconds > HOLD_SECONDS) held = [];
    },
  };
}
