import { hzToMidi } from '../music/pitches';
import { SILENCE_RMS, type PitchReading } from '../pitch/pitchTracker';
import { quantile } from './statistics';

/** The floor of a loud take. */
const HIGHEST_FLOOR_RMS = 0.01;
/** A soft take's floor sinks to 30 dB under its own level. */
const FLOOR_SHARE = 10 ** (-30 / 20);
export const LOWEST_FLOOR_RMS = FLOOR_SHARE * SILENCE_RMS;
/** A take's level is that of its loud notes, though not of one stray peak. */
const LEVEL_QUANTILE = 0.95;

/** The overtones of 50 and 60 Hz mains that are loud enough to pass for a voice. */
const MAINS_HZ = [100, 120, 150, 180];
const MAINS_SEMITONES = 0.3;
/** Mixed overtones read as some other pitch, but never this clearly. */
const CLEAR_READING = 0.9;
/** Mains never stops, so it is about as loud as the take's quietest moments. */
const BACKGROUND_QUANTILE = 0.05;
const BACKGROUND_MARGIN = 2;

/** Neighbouring frames overlap, so one in four tells the levels as well as all. */
const LEVEL_STRIDE = 4;

export type VoicedReading = PitchReading & { midi: number };

function levelOf(readings: PitchReading[], share: number): number {
  const levels = [];
  for (let i = 0; i < readings.length; i += LEVEL_STRIDE)
    levels.push(readings[i].rms);
  return quantile(levels, share);
}

/** The readings that are the singer, and not the room behind them. */
export function keepVoice(
  readings: PitchReading[],
  a4Hz: number,
): VoicedReading[] {
  const mainsPitches = MAINS_HZ.map(hz => hzToMidi(hz, a4Hz));
  const faint = Math.min(
    HIGHEST_FLOOR_RMS,
    BACKGROUND_MARGIN * levelOf(readings, BACKGROUND_QUANTILE),
  );
  const isMains = (midi: number, confidence: number) =>
    confidence < CLEAR_READING ||
    mainsPitches.some(pitch => Math.abs(midi - pitch) < MAINS_SEMITONES);

  const pitched = readings.filter(
    (reading): reading is VoicedReading =>
      reading.midi !== null &&
      !(reading.rms < faint && isMains(reading.midi, reading.confidence)),
  );
  const level = levelOf(pitched, LEVEL_QUANTILE);
  if (level < SILENCE_RMS) return [];
  const floor = Math.min(HIGHEST_FLOOR_RMS, FLOOR_SHARE * level);
  return pitched.filter(reading => reading.rms >= floor);
}
