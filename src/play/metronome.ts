import { createStore } from 'zustand/vanilla';
import { MAX_BPM, METRES, MIN_BPM, type TimeSig } from '../music/beats';
import { clamp } from '../music/numbers';
import type { Player } from '../services/player';
import type { Settings } from '../settings/settings';
import { clicksIn, createClickTrack } from './clickTrack';
import { startScheduler, type Part, type Scheduler } from './scheduler';
import { createTapTempo } from './tapTempo';

interface Needs {
  player: Player;
  settings: Settings;
}

/** Its tempo and metre live in the settings, which the count-in also reads. */
export function createMetronome({ player, settings }: Needs) {
  const state = createStore(() => ({ running: false }));
  const clickTrack = createClickTrack(player);
  const tapTempo = createTapTempo();
  const metre = () => METRES[settings.state.getState().metronomeTimeSig];
  let scheduler: Scheduler | null = null;

  /** One beat of this part is one click, so a new metre moves none of them. */
  function endlessClicks(): Part {
    let barMetre = metre();
    let index = 0;
    return {
      bpm: () =>
        (settings.state.getState().metronomeBpm * metre().pulseBeats) /
        metre().clickBeats,
      lengthBeats: () => Infinity,
      loops: () => false,
      onInterrupted: stop,
      schedule(span) {
        for (const click of clicksIn(span, 1)) {
          if (barMetre !== metre()) index = 0;
          barMetre = metre();
          clickTrack.add(barMetre.accents, index, span.secondsAt(click));
          index = (index + 1) % barMetre.accents.length;
        }
      },
    };
  }

  function setBpm(bpm: number): void {
    settings.change({ metronomeBpm: clamp(Math.round(bpm), MIN_BPM, MAX_BPM) });
  }

  function stop(): void {
    scheduler?.stop();
    scheduler = null;
    clickTrack.cancel();
    state.setState({ running: false });
  }

  return {
    state,
    stop,
    setBpm,
    /** The place in the bar of the click last heard, by the audio clock. */
    lastClickIndex: clickTrack.lastHeardIndex,

    start(): void {
      scheduler ??= startScheduler(player, endlessClicks());
      state.setState({ running: true });
    },

    /** While it runs, the new metre begins with a new bar on the next click. */
    setTimeSig(metronomeTimeSig: TimeSig): void {
      settings.change({ metronomeTimeSig });
    },

    tap(atMs: number): void {
      const bpm = tapTempo(atMs);
      if (bpm !== null) setBpm(bpm);
    },
  };
}
