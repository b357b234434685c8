import { createStore } from 'zustand/vanilla';
import type { PhonePlatform } from '../services/device';
import type { ErrorReason, UsbReason } from '../services/midiOut';
import type { MidiSetup, Spec as UsbMidi } from './specs/NativeUsbMidi';
import { findComputerPort, whyNoPort } from './usbPort';

/** How long the system gets to publish a port, or to open one. */
export const PATIENCE_MS = 3000;
/** Quick at first, so that a hiccup costs few notes, then doubling. */
export const FIRST_RETRY_MS = 50;
export const SLOWEST_RETRY_MS = 2000;
/** A port that has stayed open this long is forgiven its earlier failures. */
export const STEADY_MS = 10_000;

/** Keeps the port to the computer open while enabled, and says why it is not. */
export function createUsbConnection(native: UsbMidi, platform: PhonePlatform) {
  const reason = createStore<UsbReason>(() => 'disabled');
  let enabled = false;
  /** The port that is open, opening, or waiting for another try. */
  let chosenId: number | null = null;
  let retryMs = FIRST_RETRY_MS;
  let step = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Abandons what the last step was waiting for: its timer and its reply. */
  function beginStep() {
    clearTimeout(timer);
    step += 1;
    return step;
  }

  async function open(portId: number) {
    const thisStep = beginStep();
    chosenId = portId;
    timer = setTimeout(() => fail(portId, 'openFailed'), PATIENCE_MS);
    const outcome = await native.open(portId).then(
      opened => (opened ? 'portOpen' : 'portBusy'),
      () => 'openFailed' as const,
    );
    if (thisStep !== step) return;
    if (outcome === 'portOpen') connect();
    else fail(portId, outcome);
  }

  function connect() {
    beginStep();
    timer = setTimeout(() => (retryMs = FIRST_RETRY_MS), STEADY_MS);
    reason.setState('portOpen');
  }

  /** The error stays up through the retries, so that the status never flickers. */
  function fail(portId: number, error: ErrorReason) {
    beginStep();
    native.close();
    timer = setTimeout(() => void open(portId), retryMs);
    retryMs = Math.min(retryMs * 2, SLOWEST_RETRY_MS);
    reason.setState(error);
  }

  function letGo() {
    beginStep();
    if (chosenId !== null) native.close();
    chosenId = null;
    retryMs = FIRST_RETRY_MS;
  }

  function follow(setup: MidiSetup) {
    const port = findComputerPort(platform, setup.ports);
    if (port?.id === chosenId) return;
    letGo();
    const absent = port ? 'opening' : whyNoPort(platform, setup);
    if (port) {
      void open(port.id);
    } else if (absent === 'opening') {
      // Some phones offer the MIDI mode and never publish its port.
      timer = setTimeout(() => reason.setState('unsupported'), PATIENCE_MS);
    }
    reason.setState(absent);
  }

  native.onSetup(setup => {
    if (enabled) follow(setup);
  });
  native.onSendFailed(() => {
    if (chosenId !== null) fail(chosenId, 'sendFailed');
  });

  return {
    reason,
    setEnabled(enable: boolean) {
      if (enable === enabled) return;
      enabled = enable;
      if (enable) native.watch();
      else letGo();
      reason.setState(enable ? 'opening' : 'disabled');
    },
    retry() {
      if (!enabled || reason.getState() === 'portOpen') return;
      letGo();
      native.watch();
    },
  };
}
