import type {
  MidiPort,
  MidiSetup,
  Spec,
} from '../src/phone/specs/NativeUsbMidi';
import { nativeEvent } from './nativeEvent';

export const PERIPHERAL: MidiPort = {
  id: 7,
  name: 'Puerto periférico USB de Android',
  driver: 'usb',
};

type Answer = 'opens' | 'busy' | 'fails';

/** The native MIDI module and the phone under it. It starts with no cable. */
export function fakeUsbMidi() {
  const setups = nativeEvent<MidiSetup>();
  const failures = nativeEvent<void>();
  const unanswered: ((answer: Answer) => void)[] = [];
  let setup: MidiSetup = { supported: true, ports: [] };
  let watching = false;
  let latestCall = 0;

  const phone = {
    /** With `waits`, each open hangs until `answerOpen`. */
    nextOpens: 'opens' as Answer | 'waits',
    opens: [] as number[],
    openPortId: null as number | null,
    /** `portId` is null for a message that reached only apps on the phone. */
    sent: [] as { portId: number | null; bytes: number[]; delayMs: number }[],

    change(changes: Partial<MidiSetup>) {
      setup = { ...setup, ...changes };
      if (watching) setups.emit(setup);
    },
    plugIn(ports = [PERIPHERAL]) {
      phone.change({ cable: true, midiMode: true, ports });
    },
    unplug() {
      phone.change({ cable: false, midiMode: false, ports: [] });
    },
    answerOpen(answer: Answer) {
      unanswered.shift()?.(answer);
    },
    failSend() {
      if (phone.openPortId === null) return;
      phone.openPortId = null;
      failures.emit();
    },
  };

  const native: Spec = {
    onSetup: setups.subscribe,
    onSendFailed: failures.subscribe,
    watch() {
      watching = true;
      void Promise.resolve().then(() => setups.emit(setup));
    },
    open: portId =>
      new Promise((resolve, reject) => {
        native.close();
        const call = latestCall;
        phone.opens.push(portId);
        // A success can already be on its way when a later call closes the port.
        const settle = (answer: Answer) => {
          if (answer === 'fails') return reject(new Error('It did not open'));
          const opened = answer === 'opens';
          if (opened && call === latestCall) phone.openPortId = portId;
          resolve(opened);
        };
        if (phone.nextOpens === 'waits') unanswered.push(settle);
        else settle(phone.nextOpens);
      }),
    close() {
      latestCall += 1;
      phone.openPortId = null;
    },
    send(status, data1, data2, delayMs) {
      const bytes = [status, data1, data2];
      phone.sent.push({ portId: phone.openPortId, bytes, delayMs });
      return true;
    },
    dropScheduled() {
      phone.sent = phone.sent.filter(message => message.delayMs === 0);
      return true;
    },
  };

  return { native, phone };
}
