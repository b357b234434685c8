import type { PhonePlatform } from '../src/services/device';
import type { MidiOut, UsbReason, UsbState } from '../src/services/midiOut';
import { listeners } from './listeners';

type Content =
  | { type: 'noteOn'; channel: number; pitch: number; velocity: number }
  | { type: 'noteOff'; channel: number; pitch: number }
  | {
      type: 'controlChange';
      channel: number;
      controller: number;
      value: number;
    };

export type MidiMessage = Content & {
  /** When it falls due, in `performance.now()` milliseconds. */
  atMs: number;
  /** False when it never crossed the cable. */
  delivered: boolean;
};

export type FakeMidiOut = ReturnType<typeof fakeMidiOut>;

const ERRORS: UsbReason[] = ['portBusy', 'openFailed', 'sendFailed'];

/** A cable with a computer at its far end. It starts unplugged. */
export function fakeMidiOut(platform: PhonePlatform = 'android') {
  const unplugged = platform === 'ios' ? 'noHost' : 'noCable';
  const stateListeners = listeners<[UsbState]>();
  const messages: MidiMessage[] = [];
  let cable: UsbReason = unplugged;
  let enabled = false;
  let nextSendFails = false;

  const reason = () => (enabled ? cable : 'disabled');
  const isPending = (message: MidiMessage) => message.atMs > performance.now();

  function state(): UsbState {
    if (reason() === 'portOpen') return 'connected';
    return ERRORS.includes(reason()) ? 'error' : 'absent';
  }

  function change(newCable: UsbReason, newEnabled = enabled) {
    const before = reason();
    cable = newCable;
    enabled = newEnabled;
    if (reason() === before) return;
    for (const message of messages.filter(isPending)) message.delivered = false;
    stateListeners.fire(state());
  }

  function send(content: Content, delayMs = 0) {
    if (nextSendFails && state() === 'connected') {
      nextSendFails = false;
      change('sendFailed');
    }
    const atMs = performance.now() + delayMs;
    messages.push({ ...content, atMs, delivered: state() === 'connected' });
  }

  /** What has reached the computer so far, in order of arrival. */
  function received(): MidiMessage[] {
    return messages
      .filter(message => message.delivered && !isPending(message))
      .sort((a, b) => a.atMs - b.atMs);
  }

  const midiOut: MidiOut = {
    state,
    reason,
    onState: stateListeners.add,
    setEnabled: newEnabled => change(cable, newEnabled),
    retry: () => change(state() === 'error' ? 'portOpen' : cable),
    noteOn: (channel, pitch, velocity, delayMs) =>
      send({ type: 'noteOn', channel, pitch, velocity }, delayMs),
    noteOff: (channel, pitch, delayMs) =>
      send({ type: 'noteOff', channel, pitch }, delayMs),
    controlChange: (channel, controller, value) =>
      send({ type: 'controlChange', channel, controller, value }),
    dropScheduled() {
      for (const message of messages.splice(0)) {
        if (!isPending(message)) messages.push(message);
      }
    },
  };

  return {
    ...midiOut,
    /** Everything sent, cable or not. A dropped message leaves this list. */
    messages,
    received,
    /** The state of the cable itself, enabled or not. */
    condition: () => cable,
    plugIn: () => change('portOpen'),
    unplug: () => change(unplugged),
    /** Any other condition, such as `wrongMode` or `portBusy`. */
    become: (condition: UsbReason) => change(condition),
    failNextSend() {
      nextSendFails = true;
    },

    /**
     * What the least forgiving receiver is playing: it ignores controllers,
     * stacks a voice for each note-on, and keeps them when the cable goes.
     */
    soundingPitches(): number[] {
      const voices: { channel: number; pitch: number }[] = [];
      for (const message of received()) {
        if (message.type === 'noteOn') voices.push(message);
        if (message.type !== 'noteOff') continue;
        const index = voices.findIndex(
          ({ channel, pitch }) =>
            channel === message.channel && pitch === message.pitch,
        );
        if (index >= 0) voices.splice(index, 1);
      }
      return voices.map(voice => voice.pitch).sort((a, b) => a - b);
    },
  };
}
