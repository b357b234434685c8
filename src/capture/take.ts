import type { Melody } from '../ideas/idea';
import { secondsToBeats, SIXTEENTH_BEATS, type TimeSig } from '../music/beats';
import { createPitchTracker, type PitchReading } from '../pitch/pitchTracker';
import { detectedConfidence } from './confidence';
import { rankKeys } from './key';
import { median } from './statistics';
import { findSungNotes, type SungNote } from './sungNotes';

const MIN_TAKE_SECONDS = 1;

export interface CountIn {
  /** Beat 0, counted from the first sample. */
  endSeconds: number;
  /** In quarter notes. */
  bpm: number;
  timeSig: TimeSig;
}

export interface TakeResult {
  sung: SungNote[];
  melody: Melody | null;
}

function medianBpm(sung: SungNote[]): number {
  const gaps = sung
    .slice(1)
    .map((note, index) => note.onsetSeconds - sung[index].onsetSeconds);
  let bpm = gaps.length > 0 ? 60 / median(gaps) : 100;
  while (bpm > 180) bpm /= 2;
  while (bpm < 60) bpm *= 2;
  return Math.round(bpm);
}

function writeMelody(sung: SungNote[], countIn?: CountIn): Melody {
  const bpm = countIn?.bpm ?? medianBpm(sung);
  const zero = countIn?.endSeconds ?? sung[0].onsetSeconds;
  const beatAt = (seconds: number) =>
    Math.round(secondsToBeats(seconds - zero, bpm) / SIXTEENTH_BEATS) *
    SIXTEENTH_BEATS;
  let end = 0;
  const notes = sung.map(note => {
    const startBeat = Math.max(end, beatAt(note.onsetSeconds));
    end = Math.max(startBeat + SIXTEENTH_BEATS, beatAt(note.offsetSeconds));
    return {
      pitch: Math.round(note.midi),
      startBeat,
      lengthBeats: end - startBeat,
      velocity: 100,
    };
  });
  return {
    ...rankKeys(notes)[0],
    bpm,
    timeSig: countIn?.timeSig ?? '4/4',
    notes,
    sungCurve: [],
    detectedConfidence: detectedConfidence(sung),
  };
}

/** One recording. It keeps pitch readings as samples arrive, and no audio. */
export function createTake({
  a4Hz,
  countIn,
}: {
  a4Hz: number;
  countIn?: CountIn;
}) {
  const tracker = createPitchTracker({ a4Hz });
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
      return fresh;
    },

    finish(): TakeResult {
      const sung =
        seconds - startSeconds < MIN_TAKE_SECONDS
          ? []
          : findSungNotes(readings);
      return {
        sung,
        melody: sung.length > 0 ? writeMelody(sung, countIn) : null,
      };
    },
  };
}

export type Take = ReturnType<typeof createTake>;
