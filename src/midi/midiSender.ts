import { createStore } from 'zustand/vanilla';
import { range } from '../music/numbers';
import type { Pro } from '../pro/pro';
import type { MidiOut } from '../services/midiOut';
import type { Settings } from '../settings/settings';
import { MIDI_CHANNEL_COUNT } from '../settings/settings';
import { createNoteLedger } from './noteLedger';

const ALL_NOTES_OFF_CONTROLLER = 123;

export type UsbNotice = 'unplugged' | 'sendFailed';
export type MidiSender = ReturnType<typeof createMidiSender>;

interface Needs {
  midiOut: MidiOut;
  pro: Pro;
  settings: Settings;
  notify: (notice: UsbNotice) => void;
}

const nothingToRelease = () => {};

/** The one way to `MidiOut`. It asks Pro and follows the connection. */
export function createMidiSender({ midiOut, pro, settings, notify }: Needs) {
  const ledger = createNoteLedger(midiOut);
  const connection = () => ({
    usbState: midiOut.state(),
    reason: midiOut.reason(),
  });
  const state = createStore(connection);
  const isConnected = () => state.getState().usbState === 'connected';
  let enabled = false;
  let inForeground = true;
  let failureReported = false;

  function start(pitch: number, velocity: number, startMs?: number) {
    if (!enabled) return nothingToRelease;
    failureReported = false;
    const { midiChannel } = settings.state.getState();
    return ledger.start(midiChannel, pitch, velocity, startMs);
  }

  function silenceChannel(channel: number) {
    midiOut.controlChange(channel, ALL_NOTES_OFF_CONTROLLER, 0);
  }

  /** A port that reopens and fails again by itself is reported only once. */
  function reportFailure() {
    if (!failureReported) notify('sendFailed');
    failureReported = true;
  }

  function followConnection() {
    const before = state.getState().usbState;
    const { usbState, reason } = connection();
    state.setState({ usbState, reason });
    if (!enabled || usbState === before) return;
    if (usbState === 'connected') ledger.reset().forEach(silenceChannel);
    if (usbState === 'absent' && reason !== 'opening') notify('unplugged');
    if (reason === 'sendFailed') reportFailure();
  }

  function enableWhenAllowed() {
    const allowed = inForeground && pro.allows('usbMidi');
    if (allowed === enabled) return;
    enabled = allowed;
    if (!enabled) ledger.releaseAll();
    midiOut.setEnabled(enabled);
  }

  midiOut.onState(followConnection);
  pro.state.subscribe(enableWhenAllowed);
  enableWhenAllowed();

  return {
    state,
    retry: () => midiOut.retry(),
    /** Ends what `schedule` began, and leaves the fingers' notes alone. */
    stopScheduled: ledger.stopScheduled,
    releaseAll: ledger.releaseAll,

    /**
     * Strikes a note now. The result releases exactly what was sent. A pitch
     * held twice is struck again, and ends with its last holder.
     */
    hold(pitch: number, velocity: number): () => void {
      const release = start(pitch, velocity);
      return () => release();
    },

    /** Strikes a note now and releases it by itself. */
    tap(pitch: number, velocity: number, lengthMs: number): void {
      const release = start(pitch, velocity);
      setTimeout(() => release(), lengthMs);
    },

    /** Like `hold`, ahead of time, on the system clock. */
    schedule(
      pitch: number,
      velocity: number,
      startMs: number,
    ): (endMs: number) => void {
      return start(pitch, velocity, startMs);
    },

    /** Android lets one app hold the port, so the background gives it up. */
    setForeground(foreground: boolean): void {
      inForeground = foreground;
      enableWhenAllowed();
    },

    mutesPhone(): boolean {
      return isConnected() && settings.state.getState().muteWhileConnected;
    },

    /** Not every receiver obeys the controller, so note-offs go first. */
    allNotesOff(): void {
      if (!enabled) return;
      ledger.reset();
      range(1, MIDI_CHANNEL_COUNT).forEach(silenceChannel);
    },
  };
}
