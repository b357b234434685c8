import type { AudioContext, AudioNode } from 'react-native-audio-api';
import type { Accent } from '../music/beats';
import type { Sounding, SoundingTone, Tone } from '../services/player';
import { CLICK_PATCH, CLICK_TONES } from './click';
import type { Strike } from './envelope';
import { createMixer } from './mixer';
import { PATCHES } from './patches';
import { startVoice, type Voice } from './voice';
import { cachedWaves } from './waves';

/** Past this the quietest tone gives way, so sustain cannot overload the phone. */
export const MAX_TONES = 24;

/** Time for the audio thread to see that a voice has ended. */
const UNPLUG_DELAY_SECONDS = 0.1;

const SILENCE: SoundingTone = { release() {}, cancel() {} };

export type Synth = ReturnType<typeof createSynth>;

/** Starts voices on one audio context, and keeps their number in bounds. */
export function createSynth(context: AudioContext) {
  const mixer = createMixer(context);
  const waveOf = cachedWaves(context);
  const pluggedIn = new Set<Voice>();
  const tones = new Set<Voice>();

  /** By the clock: an `onEnded` listener would keep its node alive on the phone. */
  function unplugEnded() {
    const { currentTime } = context;
    for (const voice of pluggedIn) {
      if (voice.endSeconds() + UNPLUG_DELAY_SECONDS > currentTime) continue;
      voice.unplug();
      pluggedIn.delete(voice);
      tones.delete(voice);
    }
  }

  /**
   * While the clock stands still, as in a phone call, new nodes wait in a queue
   * that blocks JavaScript once it is full.
   */
  function isBackedUp(): boolean {
    return pluggedIn.size >= 2 * MAX_TONES && context.state !== 'running';
  }

  function start(output: AudioNode, strike: Strike, atSeconds: number) {
    unplugEnded();
    const voice = startVoice({ context, waveOf, output }, strike, atSeconds);
    pluggedIn.add(voice);
    return voice;
  }

  function freeOneTone(seconds: number) {
    const rivals = [...tones].filter(voice => voice.endSeconds() > seconds);
    if (rivals.length < MAX_TONES) return;
    const peaks = rivals.map(voice => voice.peakFrom(seconds));
    const quietest = rivals[peaks.indexOf(Math.min(...peaks))];
    quietest.cancel(seconds);
    tones.delete(quietest);
  }

  return {
    context,

    startTone({ soundId, hz, velocity }: Tone, atSeconds = 0): SoundingTone {
      if (isBackedUp()) return SILENCE;
      const { currentTime } = context;
      const strike = { patch: PATCHES[soundId], hz, velocity };
      const voice = start(mixer.inputs.tones, strike, atSeconds);
      freeOneTone(Math.max(atSeconds, currentTime));
      tones.add(voice);
      mixer.makeRoomFor([...tones].map(tone => tone.peakFrom(currentTime)));
      return voice;
    },

    click(accent: Accent, atSeconds: number): Sounding {
      if (isBackedUp()) return SILENCE;
      const strike = { patch: CLICK_PATCH, ...CLICK_TONES[accent] };
      return start(mixer.inputs.clicks, strike, atSeconds);
    },

    silence(): void {
      pluggedIn.forEach(voice => voice.mute());
      tones.clear();
    },
  };
}
