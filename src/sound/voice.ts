import type { AudioContext, AudioNode } from 'react-native-audio-api';
import {
  envelopeOf,
  FADE_TIME_CONSTANTS,
  leftAfter,
  peakAfter,
  type Strike,
} from './envelope';
import type { Layer } from './patches';
import type { WaveOf } from './waves';

/** The time constant of a fade that seems instant, yet makes no click. */
const CUT_SECONDS = 0.004;

/** A tap can begin and end within one tick of the audio clock. It still sounds. */
const SHORTEST_NOTE_SECONDS = 0.03;

/**
 * On the phone, an oscillator that starts inside a render block leaves a gap at
 * the end of it. Starting a block early, in silence, hides the gap.
 */
const PRE_ROLL_SECONDS = 0.003;

export type Voice = ReturnType<typeof startVoice>;

interface Wiring {
  context: AudioContext;
  waveOf: WaveOf;
  output: AudioNode;
}

interface Fade {
  fromSeconds: number;
  level: number;
  timeConstant: number;
}

/** One sounding note: for each layer, oscillator → envelope → shared damper. */
export function startVoice(
  { context, waveOf, output }: Wiring,
  strike: Strike,
  atSeconds = 0,
) {
  const { patch } = strike;
  const damper = context.createGain();
  damper.connect(output);

  const hzOf = ({ detuneCents = 0 }: Layer) =>
    strike.hz * 2 ** (detuneCents / 1200);

  const layers = patch.layers
    .filter(layer => hzOf(layer) < context.sampleRate / 2)
    .map(layer => {
      const oscillator = context.createOscillator();
      const amplifier = context.createGain();
      oscillator.setPeriodicWave(waveOf(layer));
      oscillator.frequency.value = hzOf(layer);
      amplifier.gain.value = 0;
      oscillator.connect(amplifier).connect(damper);
      return { oscillator, amplifier, envelope: envelopeOf(layer, strike) };
    });

  // The clock is read once the nodes exist, so that the attack is not already past.
  const startSeconds = Math.max(atSeconds, context.currentTime);
  const lengths = layers.map(({ envelope }) => envelope.lengthSeconds);
  let endSeconds = startSeconds + Math.max(0, ...lengths);
  // Newest first: a note that is being released can still be cut short.
  const fades: Fade[] = [];

  for (const { amplifier, envelope } of layers) {
    const peakSeconds = startSeconds + envelope.attackSeconds;
    amplifier.gain
      .setValueAtTime(0, startSeconds)
      .linearRampToValueAtTime(envelope.peak, peakSeconds)
      .setTargetAtTime(envelope.heldLevel, peakSeconds, envelope.decaySeconds);
  }
  for (const { oscillator } of layers) {
    oscillator.start(Math.max(0, startSeconds - PRE_ROLL_SECONDS));
  }
  endBy(endSeconds);

  /** Each oscillator stops as soon as it is silent, to spare the processor. */
  function endBy(seconds: number) {
    endSeconds = Math.min(endSeconds, seconds);
    for (const { oscillator, envelope } of layers) {
      const fadedSeconds = startSeconds + envelope.lengthSeconds;
      const stopSeconds = Math.min(endSeconds, fadedSeconds);
      if (stopSeconds < Infinity) oscillator.stop(stopSeconds);
    }
  }

  function damperLevelAt(seconds: number): number {
    const fade = fades.find(({ fromSeconds }) => fromSeconds <= seconds);
    if (!fade) return 1;
    return (
      fade.level * leftAfter(seconds - fade.fromSeconds, fade.timeConstant)
    );
  }

  function fadeOut(fromSeconds: number, timeConstant: number) {
    const silentSeconds = fromSeconds + FADE_TIME_CONSTANTS * timeConstant;
    if (silentSeconds >= endSeconds) return;
    const level = damperLevelAt(fromSeconds);
    // On the phone, a later fade left in the queue would restart at full level.
    damper.gain
      .cancelScheduledValues(fromSeconds)
      .setValueAtTime(level, fromSeconds)
      .setTargetAtTime(0, fromSeconds, timeConstant);
    fades.unshift({ fromSeconds, level, timeConstant });
    endBy(silentSeconds);
  }

  /** Silences it with no fade. */
  function mute(): void {
    const { currentTime } = context;
    damper.gain
      .cancelScheduledValues(currentTime)
      .setValueAtTime(0, currentTime);
    fades.unshift({ fromSeconds: 0, level: 0, timeConstant: CUT_SECONDS });
    endBy(Math.max(currentTime, startSeconds));
  }

  return {
    mute,

    /** Only after its end: the phone never frees an oscillator unplugged sooner. */
    unplug: () => damper.disconnect(),

    endSeconds: () => endSeconds,

    /** The highest level it can reach from this time on. */
    peakFrom(seconds: number): number {
      let peak = 0;
      for (const { envelope } of layers) {
        peak += peakAfter(envelope, seconds - startSeconds);
      }
      return peak * damperLevelAt(seconds);
    },

    release(seconds = 0): void {
      const earliest = startSeconds + SHORTEST_NOTE_SECONDS;
      const fromSeconds = Math.max(seconds, earliest, context.currentTime);
      fadeOut(fromSeconds, patch.releaseSeconds);
    },

    cancel(seconds = context.currentTime): void {
      if (seconds <= startSeconds) mute();
      else fadeOut(seconds, CUT_SECONDS);
    },
  };
}
