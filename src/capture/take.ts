import type { Melody } from '../ideas/idea';
import {
  createPitchTracker,
  HOP_SECONDS,
  SILENCE_RMS,
  type PitchReading,
} from '../pitch/pitchTracker';
import { detectedConfidence, MURKY_READING } from './confidence';
import { rankKeys } from './key';
import { quantise } from './quantise';
import { sungCurve } from './sungCurve';
import { notesOfSyllable, type SungNote } from './sungNotes';
import { findSyllables } from './syllables';
import { findTiming, timingAfter, type CountIn } from './tempo';
import { tuningOffset } from './tuning';
import { keepVoice, LOWEST_FLOOR_RMS, type VoicedReading } from './voice';

export type { CountIn };

/** One second, less a hop so that rounding cannot refuse a take of exactly that. */
const MIN_TAKE_SECONDS = 1 - HOP_SECONDS;

export interface TakeResult {
  sung: SungNote[];
  melody: Melody | null;
}

function writeMelody(
  voice: VoicedReading[],
  sung: SungNote[],
  countIn?: CountIn,
): Melody {
  const onsets = sung.map(note => note.onsetSeconds);
  const timing = countIn ? timingAfter(countIn, onsets) : findTiming(onsets);
  const offset = tuningOffset(sung);
  const notes = quantise(sung, timing, offset);
  return {
    ...rankKeys(notes)[0],
    bpm: timing.bpm,
    timeSig: countIn?.timeSig ?? '4/4',
    notes,
    sungCurve: sungCurve(voice, sung, notes, offset),
    detectedConfidence: detectedConfidence(sung, offset),
  };
}

/** The take's own floor is known only at its end, so the trace uses a fixed one. */
function forTrace(reading: PitchReading): PitchReading {
  return reading.rms < SILENCE_RMS ? { ...reading, midi: null } : reading;
}

interface Needs {
  a4Hz: number;
  countIn?: CountIn;
}

/** One recording. It keeps pitch readings as samples arrive, and no audio. */
export function createTake({ a4Hz, countIn }: Needs) {
  const tracker = createPitchTracker({
    a4Hz,
    silenceRms: LOWEST_FLOOR_RMS,
    minConfidence: MURKY_READING,
  });
  const startSeconds = countIn?.endSeconds ?? 0;
  const readings: PitchReading[] = [];
  let seconds = 0;

  return {
    /** Returns the new readings, for the live trace. */
    push(samples: Float32Array, sampleRate: number): PitchReading[] {
      const fresh = tracker.push(samples, sampleRate);
      seconds += samples.length / sampleRate;
      for (const reading of fresh) {
        if (reading.seconds >= startSeconds) readings.push(reading);
      }
      return fresh.map(forTrace);
    },

    finish(): TakeResult {
      if (seconds - startSeconds < MIN_TAKE_SECONDS) {
        return { sung: [], melody: null };
      }
      const voice = keepVoice(readings, a4Hz);
      const sung = findSyllables(voice).flatMap(notesOfSyllable);
      const melody = sung.length > 0 ? writeMelody(voice, sung, countIn) : null;
      return { sung, melody };
    },
  };
}
