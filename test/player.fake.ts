import type { Accent } from '../src/music/beats';
import { hzToMidi } from '../src/music/pitches';
import type { Tone } from '../src/services/player';

interface LoggedTone extends Tone {
  pitch: number;
  startSeconds: number;
  endSeconds: number;
  cancelled: boolean;
}

/** Logs every sound. Its clock is `Date`, so Jest's fake timers move it. */
export function fakePlayer() {
  const createdAt = Date.now();
  const nowSeconds = () => (Date.now() - createdAt) / 1000;
  const tones: LoggedTone[] = [];
  const clicks: { accent: Accent; atSeconds: number }[] = [];

  const player = {
    tones,
    /** A click cancelled before its time leaves this list. */
    clicks,
    awake: false,
    nowSeconds,
    wake() {
      player.awake = true;
    },
    sleep() {
      player.awake = false;
    },
    startTone(tone: Tone, startSeconds = nowSeconds()) {
      const pitch = Math.round(hzToMidi(tone.hz, 440));
      const logged = {
        ...tone,
        pitch,
        startSeconds,
        endSeconds: Infinity,
        cancelled: false,
      };
      const release = (atSeconds = nowSeconds()) => {
        logged.endSeconds = Math.min(logged.endSeconds, atSeconds);
      };
      tones.push(logged);
      return {
        release,
        cancel() {
          logged.cancelled = true;
          release();
        },
      };
    },
    click(accent: Accent, atSeconds: number) {
      const click = { accent, atSeconds };
      clicks.push(click);
      return {
        cancel() {
          if (atSeconds > nowSeconds() && clicks.includes(click))
            clicks.splice(clicks.indexOf(click), 1);
        },
      };
    },
    soundingPitches: () =>
      tones
        .filter(
          tone =>
            tone.startSeconds <= nowSeconds() && nowSeconds() < tone.endSeconds,
        )
        .map(tone => tone.pitch),
  };
  return player;
}
