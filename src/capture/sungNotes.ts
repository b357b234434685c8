import { HOP_SECONDS } from '../pitch/pitchTracker';
import { median } from './statistics';
import { fitSteps } from './steps';
import type { VoicedReading } from './voice';

/** 80 ms. A shorter step is the voice on its way to a note. */
const NOTE_READINGS = 7;
/** A lone note of 80 ms gives fewer readings, as its edges are too blurred to read. */
const SYLLABLE_READINGS = 5;
/** More than a swing of wide vibrato costs, and less than a quick semitone. */
const STEP_PRICE = 4;
/** A syllable under 0.6 s is seldom more than one note, so a step costs more there. */
const SHORT_SYLLABLE_READINGS = 52;
const SHORT_SYLLABLE_STEP_PRICE = 5.5;
/** Steps closer than this are one note drifting; a sung semitone is wider. */
const SAME_NOTE_SEMITONES = 0.75;
/** A scoop into a note, or a fall off its end, is over in 140 ms… */
const SLIDE_READINGS = 12;
/** …and is short beside the note, unlike one of a quick run. */
const SLIDE_SHARE = 0.5;
/** Listeners hear the next note start before the voice is halfway there. */
const GLIDE_SHARE = 0.3;

/** A note before quantising, timed from the take's first sample. */
export interface SungNote {
  onsetSeconds: number;
  offsetSeconds: number;
  /** As measured, so fractional. */
  midi: number;
  rms: number;
  confidence: number;
}

/** A stretch of a syllable's readings that holds one pitch. */
interface Step {
  start: number;
  end: number;
  midi: number;
}

const lengthOf = (step: Step) => step.end - step.start;

function stepOver(
  pitches: number[],
  start: number,
  end = pitches.length,
): Step {
  return { start, end, midi: median(pitches.slice(start, end)) };
}

function joinDrifts(steps: Step[], pitches: number[]): Step[] {
  const joined: Step[] = [];
  for (const step of steps) {
    const last = joined.at(-1);
    if (last && Math.abs(step.midi - last.midi) < SAME_NOTE_SEMITONES) {
      joined[joined.length - 1] = stepOver(pitches, last.start, step.end);
    } else {
      joined.push(step);
    }
  }
  return joined;
}

function isSlide(step: Step, note: Step): boolean {
  return (
    lengthOf(step) < Math.min(SLIDE_READINGS, SLIDE_SHARE * lengthOf(note))
  );
}

function withoutSlides(steps: Step[]): Step[] {
  if (steps.length < 2) return steps;
  const [first, second] = steps;
  const [lastButOne, last] = steps.slice(-2);
  const scoops = first.midi < second.midi && isSlide(first, second);
  const fallsOff = isSlide(last, lastButOne);
  return steps.slice(scoops ? 1 : 0, fallsOff ? -1 : undefined);
}

/** The pitches that the voice settles on. One that never settles is one note. */
function settledSteps(pitches: number[]): Step[] {
  const isShort = pitches.length < SHORT_SYLLABLE_READINGS;
  const price = isShort ? SHORT_SYLLABLE_STEP_PRICE : STEP_PRICE;
  const fitted = fitSteps(pitches, price).map((start, index, starts) =>
    stepOver(pitches, start, starts[index + 1]),
  );
  const held = joinDrifts(fitted, pitches).filter(
    step => lengthOf(step) >= NOTE_READINGS,
  );
  return held.length > 0
    ? withoutSlides(joinDrifts(held, pitches))
    : [stepOver(pitches, 0)];
}

/** The notes of one syllable. They share out its scoops and glides. */
export function notesOfSyllable(syllable: VoicedReading[]): SungNote[] {
  if (syllable.length < SYLLABLE_READINGS) return [];
  const steps = settledSteps(syllable.map(reading => reading.midi));
  const onsets = steps.map((step, index) => {
    if (index === 0) return syllable[0].seconds;
    const { end } = steps[index - 1];
    return syllable[Math.round(end + GLIDE_SHARE * (step.start - end))].seconds;
  });
  const ending = syllable[syllable.length - 1].seconds + HOP_SECONDS;

  return steps.map(({ start, end, midi }, index) => {
    const { rms, confidence } = syllable[Math.floor((start + end) / 2)];
    // A reading is timed at the middle of the hop that it stands for.
    return {
      onsetSeconds: onsets[index] - HOP_SECONDS / 2,
      offsetSeconds: (onsets[index + 1] ?? ending) - HOP_SECONDS / 2,
      midi,
      rms,
      confidence,
    };
  });
}
