import { median } from './statistics';
import { fitSteps } from './steps';

/** 80 ms. A shorter step is the voice on its way to a note. */
const NOTE_READINGS = 7;
/** The same 80 ms at either end of a syllable, whose edge is too blurred to read. */
export const EDGE_NOTE_READINGS = 6;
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
const SLIDE_SHARE = 0.4;
/** A slow scoop may last 250 ms, and shows itself by climbing through its middle. */
const SLOW_SCOOP_READINGS = 22;
const CLIMB_SEMITONES = 0.4;
/** A note that opens on the upswing of its vibrato starts at most this sharp. */
const UPSWING_SEMITONES = 0.9;
/** Quick steps to and fro, this often and under a whole tone apart, are wide vibrato. */
const VIBRATO_SWINGS = 5;
const VIBRATO_SEMITONES = 1.85;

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

function swingsBack(run: Step[], step: Step): boolean {
  const last = run[run.length - 1];
  const lastButOne = run.at(-2) ?? step;
  return (
    Math.max(lengthOf(last), lengthOf(step)) < SLIDE_READINGS &&
    Math.abs(step.midi - last.midi) < VIBRATO_SEMITONES &&
    Math.abs(step.midi - lastButOne.midi) < SAME_NOTE_SEMITONES
  );
}

function joinVibrato(steps: Step[], pitches: number[]): Step[] {
  const runs: Step[][] = [];
  for (const step of steps) {
    const run = runs.at(-1);
    if (run && swingsBack(run, step)) run.push(step);
    else runs.push([step]);
  }
  return runs.flatMap(run =>
    run.length < VIBRATO_SWINGS
      ? run
      : stepOver(pitches, run[0].start, run[run.length - 1].end),
  );
}

function isHeld(step: Step, pitches: number[]): boolean {
  const isAtEdge = step.start === 0 || step.end === pitches.length;
  return lengthOf(step) >= (isAtEdge ? EDGE_NOTE_READINGS : NOTE_READINGS);
}

function isSlide(step: Step, note: Step, longest: number): boolean {
  return lengthOf(step) < Math.min(longest, SLIDE_SHARE * lengthOf(note));
}

function isScoop(step: Step, note: Step, pitches: number[]): boolean {
  if (step.midi > note.midi + UPSWING_SEMITONES) return false;
  const quarter = Math.floor(lengthOf(step) / 4);
  const climb = pitches[step.end - 1 - quarter] - pitches[step.start + quarter];
  const longest =
    climb > CLIMB_SEMITONES ? SLOW_SCOOP_READINGS : SLIDE_READINGS;
  return isSlide(step, note, longest);
}

function withoutSlides(steps: Step[], pitches: number[]): Step[] {
  if (steps.length < 2) return steps;
  const [first, second] = steps;
  const [lastButOne, last] = steps.slice(-2);
  const scoops = isScoop(first, second, pitches);
  const fallsOff = isSlide(last, lastButOne, SLIDE_READINGS);
  return steps.slice(scoops ? 1 : 0, fallsOff ? -1 : undefined);
}

/** The pitches that the voice settles on. One that never settles is one note. */
export function settledSteps(pitches: number[]): Step[] {
  const isShort = pitches.length < SHORT_SYLLABLE_READINGS;
  const price = isShort ? SHORT_SYLLABLE_STEP_PRICE : STEP_PRICE;
  const fitted = fitSteps(pitches, price).map((start, index, starts) =>
    stepOver(pitches, start, starts[index + 1]),
  );
  const held = joinDrifts(joinVibrato(fitted, pitches), pitches).filter(step =>
    isHeld(step, pitches),
  );
  return held.length > 0
    ? withoutSlides(joinDrifts(held, pitches), pitches)
    : [stepOver(pitches, 0)];
}
