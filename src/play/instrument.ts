import { createStore } from 'zustand/vanilla';
import type { MidiSender } from '../midi/midiSender';
import { clamp } from '../music/numbers';
import { isMidiPitch } from '../music/pitches';
import { isInScale, SCALES, type Key } from '../music/scales';
import type { SoundId } from '../music/sounds';
import type { Pro } from '../pro/pro';
import type { Player } from '../services/player';
import type { Settings } from '../settings/settings';
import { createFingers } from './instrumentFingers';
import { createInstrumentOutput } from './instrumentOutput';
import { padPitches } from './pads';

export const MAX_OCTAVE_SHIFT = 2;

const MAJOR_THIRD = 4;

export interface InstrumentState extends Key {
  soundId: SoundId;
  octaveShift: number;
  scaleLock: boolean;
  chordMode: boolean;
  sustain: boolean;
  /** The Play screen is showing, so the phone should stay awake. */
  inView: boolean;
}

interface Needs {
  player: Player;
  midi: MidiSender;
  pro: Pro;
  settings: Settings;
}

interface Press {
  finger: number;
  velocity: number;
}

export function isLocked(pitch: number, state: InstrumentState): boolean {
  return state.scaleLock && !isInScale(pitch, state);
}

/** The keyboard and pads: finger → scale lock → chord → octave shift → output. */
export function createInstrument({ player, midi, pro, settings }: Needs) {
  const state = createStore<InstrumentState>(() => ({
    ...rememberedKey(),
    soundId: settings.state.getState().defaultSoundId,
    octaveShift: 0,
    scaleLock: false,
    chordMode: false,
    sustain: false,
    inView: false,
  }));
  const output = createInstrumentOutput({ player, midi, settings });
  const fingers = createFingers(() => state.getState().sustain);

  /** Without Pro, a Pro scale gives way to the free one with the same third. */
  function rememberedKey(): Key {
    const { lastKeyRoot: keyRoot, lastScaleId } = settings.state.getState();
    if (pro.allowsScale(lastScaleId)) return { keyRoot, scaleId: lastScaleId };
    const isMajor = SCALES[lastScaleId].intervals.includes(MAJOR_THIRD);
    return { keyRoot, scaleId: isMajor ? 'major' : 'minor' };
  }

  function strike(pitches: number[], velocity: number) {
    const { octaveShift, soundId } = state.getState();
    const shifted = pitches.map(pitch => pitch + 12 * octaveShift);
    return output.strike(shifted.filter(isMidiPitch), velocity, soundId);
  }

  settings.state.subscribe(({ defaultSoundId }, before) => {
    state.setState(rememberedKey());
    if (defaultSoundId !== before.defaultSoundId) {
      state.setState({ soundId: defaultSoundId });
    }
  });

  pro.state.subscribe(({ isPro }, before) => {
    if (isPro === before.isPro) return;
    if (!isPro) fingers.liftAll();
    state.setState({ ...rememberedKey(), chordMode: false });
  });

  return {
    state,
    /** The keys under a finger, by their pitch before the octave shift. */
    heldKeys: fingers.held.keys,
    heldPads: fingers.held.pads,
    releaseAll: fingers.liftAll,

    /** A finger that is already down lets go of its last key first. */
    press({ finger, pitch, velocity }: Press & { pitch: number }): void {
      fingers.lift(finger);
      if (isLocked(pitch, state.getState())) return;
      const notes = strike([pitch], velocity);
      fingers.put(finger, { surface: 'keys', place: pitch, notes });
    },

    pressPad({ finger, pad, velocity }: Press & { pad: number }): void {
      fingers.lift(finger);
      const current = state.getState();
      const notes = strike(
        padPitches(pad, current, current.chordMode),
        velocity,
      );
      fingers.put(finger, { surface: 'pads', place: pad, notes });
    },

    release({ finger }: { finger: number }): void {
      fingers.lift(finger);
    },

    /** Waking the speaker now saves the first note from waiting for it. */
    setInView(inView: boolean): void {
      if (inView) player.wake();
      else fingers.liftAll();
      state.setState({ inView });
    },

    /** A scale that needs Pro changes nothing without it. */
    setKey({ keyRoot, scaleId }: Key): void {
      if (!pro.allowsScale(scaleId)) return;
      settings.change({ lastKeyRoot: keyRoot, lastScaleId: scaleId });
    },

    setSound(soundId: SoundId): void {
      state.setState({ soundId });
    },

    setOctaveShift(shift: number): void {
      const octaveShift = clamp(shift, -MAX_OCTAVE_SHIFT, MAX_OCTAVE_SHIFT);
      state.setState({ octaveShift });
    },

    setScaleLock(scaleLock: boolean): void {
      state.setState({ scaleLock });
    },

    setChordMode(chordMode: boolean): void {
      state.setState({ chordMode: chordMode && pro.allows('chords') });
    },

    setSustain(sustain: boolean): void {
      if (!sustain) fingers.endSustained();
      state.setState({ sustain });
    },
  };
}
