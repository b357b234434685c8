import {
  CONTROL_CHANGE,
  NOTE_OFF,
  NOTE_ON,
  RELEASE_VELOCITY,
  statusByte,
} from '../midi/messages';
import type { PhonePlatform } from '../services/device';
import type { MidiOut, UsbReason, UsbState } from '../services/midiOut';
import type { Spec as UsbMidi } from './specs/NativeUsbMidi';
import { createUsbConnection } from './usbConnection';

const STATE_FOR: Record<UsbReason, UsbState> = {
  portOpen: 'connected',
  disabled: 'absent',
  noCable: 'absent',
  wrongMode: 'absent',
  noHost: 'absent',
  opening: 'absent',
  unsupported: 'absent',
  portBusy: 'error',
  openFailed: 'error',
  sendFailed: 'error',
};

export function createPhoneMidiOut(
  native: UsbMidi,
  platform: PhonePlatform,
): MidiOut {
  const { reason, setEnabled, retry } = createUsbConnection(native, platform);

  return {
    setEnabled,
    retry,
    reason: reason.getState,
    state: () => STATE_FOR[reason.getState()],
    onState: listener => reason.subscribe(now => listener(STATE_FOR[now])),
    noteOn(channel, pitch, velocity, delayMs = 0) {
      native.send(statusByte(NOTE_ON, channel), pitch, velocity, delayMs);
    },
    noteOff(channel, pitch, delayMs = 0) {
      native.send(
        statusByte(NOTE_OFF, channel),
        pitch,
        RELEASE_VELOCITY,
        delayMs,
      );
    },
    controlChange(channel, controller, value) {
      native.send(statusByte(CONTROL_CHANGE, channel), controller, value, 0);
    },
    dropScheduled() {
      native.dropScheduled();
    },
  };
}
