import { CONCERT_A4_HZ, midiToHz } from '../src/music/pitches';
import { seededRandom } from './random';

export const SAMPLE_RATE = 44100;

export interface HummedNote {
  /** MIDI, and may be fractional; null is a rest. */
  pitch: number | null;
  /** Until the next note starts. */
  seconds: number;
  /** Louder or softer than the other notes. */
  gainDb?: number;
}

const PLAIN_HUM = {
  sampleRate: SAMPLE_RATE,
  rms: 0.1,
  /** The strength of the fundamental and of each overtone. */
  harmonics: [1, 0.5, 0.25, 0.12],
  /** How far the voice drops between two notes; 0 is legato. */
  dipDb: 20,
  dipSeconds: 0.08,
  /** How long the voice takes to slide from one note to the next. */
  glideSeconds: 0.03,
  /** Each note starts this far under its pitch. */
  scoopSemitones: 0,
  scoopSeconds: 0.12,
  vibratoCents: 0,
  vibratoHz: 5.5,
  noiseRms: 0,
  seed: 1,
};

export type HumOptions = Partial<typeof PLAIN_HUM>;

type Voice = typeof PLAIN_HUM;

/** A moment in a note, and the pitches on either side of that note. */
interface Moment {
  elapsed: number;
  left: number;
  previous: number | null;
  next: number | null;
}

const FADE_SECONDS = 0.015;
/** Most of a dip closes the old note; the new one comes in quickly. */
const DIP_ATTACK_SHARE = 0.35;
const CYCLE_SAMPLES = 4096;
/** Pitch and loudness move slowly, so they are worked out once a block. */
const BLOCK_SAMPLES = 32;

const { cos, floor, hypot, min, PI, round, sin, sqrt, SQRT2 } = Math;

/** Falls smoothly from 1 to 0 as `elapsed` reaches `span`. */
function easeOut(elapsed: number, span: number): number {
  return elapsed < span ? (1 + cos((PI * elapsed) / span)) / 2 : 0;
}

/** One cycle of the wave, at an RMS of 1. */
function cycleOf(harmonics: number[]): Float32Array {
  const scale = SQRT2 / hypot(...harmonics);
  return new Float32Array(CYCLE_SAMPLES).map((_, index) => {
    const angle = (2 * PI * index) / CYCLE_SAMPLES;
    return harmonics.reduce(
      (sum, level, n) => sum + scale * level * sin((n + 1) * angle),
      0,
    );
  });
}

function pitchAt(pitch: number, { elapsed, previous }: Moment, voice: Voice) {
  const glide =
    ((previous ?? pitch) - pitch) * easeOut(elapsed, voice.glideSeconds);
  const scoop = voice.scoopSemitones * easeOut(elapsed, voice.scoopSeconds);
  const vibrato =
    (voice.vibratoCents / 100) * sin(2 * PI * voice.vibratoHz * elapsed);
  return pitch + glide - scoop + vibrato;
}

function gainAt({ elapsed, left, previous, next }: Moment, voice: Voice) {
  const edge = (neighbour: number | null, distance: number, share: number) =>
    neighbour === null
      ? 1 - easeOut(distance, FADE_SECONDS)
      : 10 **
        ((-voice.dipDb * easeOut(distance, share * voice.dipSeconds)) / 20);
  return (
    edge(previous, elapsed, DIP_ATTACK_SHARE) *
    edge(next, left, 1 - DIP_ATTACK_SHARE)
  );
}

/** A generated voice humming these notes, one after the other. */
export function hum(
  notes: readonly HummedNote[],
  options: HumOptions = {},
): Float32Array {
  const voice = { ...PLAIN_HUM, ...options };
  const { sampleRate } = voice;
  const cycle = cycleOf(voice.harmonics);
  const totalSeconds = notes.reduce((sum, note) => sum + note.seconds, 0);
  const samples = hiss(totalSeconds, voice.noiseRms, voice);
  let endSeconds = 0;
  let phase = 0;

  notes.forEach(({ pitch, seconds, gainDb = 0 }, index) => {
    const start = round(endSeconds * sampleRate);
    endSeconds += seconds;
    if (pitch === null) return;
    const end = round(endSeconds * sampleRate);
    const previous = notes[index - 1]?.pitch ?? null;
    const next = notes[index + 1]?.pitch ?? null;

    for (let block = start; block < end; block += BLOCK_SAMPLES) {
      const elapsed = (block - start) / sampleRate;
      const moment = { elapsed, left: seconds - elapsed, previous, next };
      const hz = midiToHz(pitchAt(pitch, moment, voice), CONCERT_A4_HZ);
      const gain = voice.rms * 10 ** (gainDb / 20) * gainAt(moment, voice);
      for (let i = block; i < min(end, block + BLOCK_SAMPLES); i++) {
        phase = (phase + hz / sampleRate) % 1;
        samples[i] += gain * cycle[floor(phase * CYCLE_SAMPLES)];
      }
    }
  });
  return samples;
}

/** White noise; at an RMS of 0, silence. */
export function hiss(
  seconds: number,
  rms: number,
  { sampleRate = SAMPLE_RATE, seed = 1 } = {},
): Float32Array {
  const samples = new Float32Array(round(seconds * sampleRate));
  const random = seededRandom(seed);
  const peak = rms * sqrt(3);
  return rms > 0 ? samples.map(() => random.between(-peak, peak)) : samples;
}

/** evenNotes([60, 62], 0.5) is C4 and D4, half a second each. */
export function evenNotes(
  pitches: readonly (number | null)[],
  seconds: number,
): HummedNote[] {
  return pitches.map(pitch => ({ pitch, seconds }));
}
