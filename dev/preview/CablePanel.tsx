import { useSyncExternalStore } from 'react';
import type { UsbReason } from '../../src/services/midiOut';
import type { FakeMidiOut, MidiMessage } from '../../test/midiOut.fake';

const REFRESH_MS = 50;
const MONITOR_LINES = 8;

const FAULTS: [UsbReason, string][] = [
  ['wrongMode', 'USB mode is not MIDI'],
  ['portBusy', 'Another app has the port'],
  ['openFailed', 'The port does not open'],
  ['sendFailed', 'Sending fails'],
  ['unsupported', 'The phone has no MIDI'],
];

/** A delayed message arrives with no event, so the panel keeps looking. */
function poll(refresh: () => void) {
  const timer = setInterval(refresh, REFRESH_MS);
  return () => clearInterval(timer);
}

function contentOf(message: MidiMessage): string {
  switch (message.type) {
    case 'noteOn':
      return `note on ${message.pitch} vel ${message.velocity}`;
    case 'noteOff':
      return `note off ${message.pitch}`;
    case 'controlChange':
      return `control ${message.controller} = ${message.value}`;
  }
}

function lineFor(message: MidiMessage): string {
  const seconds = (message.atMs / 1000).toFixed(3);
  return `${seconds} ch ${message.channel} ${contentOf(message)}`;
}

/** Plays the cable's part in the preview, with a MIDI monitor at its far end. */
export default function CablePanel({ midiOut }: { midiOut: FakeMidiOut }) {
  const condition = useSyncExternalStore(poll, midiOut.condition);
  const sounding = useSyncExternalStore(poll, () =>
    midiOut.soundingPitches().join(' '),
  );
  const monitor = useSyncExternalStore(poll, () =>
    midiOut.received().slice(-MONITOR_LINES).map(lineFor).join('\n'),
  );
  const unplugged = condition === 'noCable' || condition === 'noHost';

  return (
    <section>
      <h2>USB cable</h2>
      <button onClick={unplugged ? midiOut.plugIn : midiOut.unplug}>
        {unplugged ? 'Plug in' : 'Unplug'}
      </button>{' '}
      <select
        aria-label="Fault"
        disabled={unplugged}
        value={unplugged ? 'portOpen' : condition}
        onChange={event => midiOut.become(event.target.value as UsbReason)}
      >
        <option value="portOpen">No fault</option>
        {FAULTS.map(([fault, label]) => (
          <option key={fault} value={fault}>
            {label}
          </option>
        ))}
      </select>
      <p>Sounding on the computer: {sounding || 'nothing'}</p>
      <pre
        role="log"
        aria-label="MIDI monitor"
        style={{ margin: 0, fontSize: 12, height: `${MONITOR_LINES}lh` }}
      >
        {monitor || 'No messages. USB MIDI needs Pro.'}
      </pre>
    </section>
  );
}
