import fc from 'fast-check';
import {
  FIRST_RETRY_MS,
  PATIENCE_MS,
  SLOWEST_RETRY_MS,
  STEADY_MS,
} from '../../src/phone/usbConnection';
import { PERIPHERAL } from '../../test/usbMidi.fake';
import { connectedMidiOut, enabledMidiOut, wait } from './enabledMidiOut';

jest.useFakeTimers();

async function pluggedInto(port, forMs) {
  const enabled = await enabledMidiOut();
  const reasons = [];
  enabled.midiOut.onState(() => reasons.push(enabled.midiOut.reason()));
  enabled.phone.nextOpens = port;
  enabled.phone.plugIn();
  await wait(forMs);
  return { ...enabled, reasons };
}

describe('a port that is there but does not open', () => {
  it.each([
    ['fails', 'openFailed'],
    ['waits', 'openFailed'],
    ['busy', 'portBusy'],
  ])('is one steady error, never connected (%s)', async (port, reason) => {
    const { midiOut, reasons } = await pluggedInto(port, 60_000);

    expect(reasons).toEqual(['opening', reason]);
    expect(midiOut.state()).toBe('error');
  });

  it('connects by itself once the other app lets go', async () => {
    const { midiOut, phone } = await pluggedInto('busy', 60_000);

    phone.nextOpens = 'opens';
    await wait(SLOWEST_RETRY_MS);

    expect(midiOut.state()).toBe('connected');
  });

  it('is tried at once when the user asks', async () => {
    const { midiOut, phone } = await pluggedInto('fails', 60_000);
    phone.nextOpens = 'opens';

    midiOut.retry();
    await wait();

    expect(midiOut.state()).toBe('connected');
  });

  it('is tried less often as time passes', async () => {
    const { phone } = await pluggedInto('fails', 60_000);
    phone.opens = [];

    await wait(5 * SLOWEST_RETRY_MS);

    expect(phone.opens).toHaveLength(5);
  });

  it('is left alone after the cable is pulled', async () => {
    const { phone } = await pluggedInto('fails', 0);

    phone.unplug();
    await wait(60_000);

    expect(phone.opens).toHaveLength(1);
  });
});

describe('a failed send', () => {
  it('is an error', async () => {
    const { phone, status } = await connectedMidiOut();

    phone.failSend();

    expect(status()).toEqual(['error', 'sendFailed']);
  });

  it('reopens the port quickly every time in an hour of playing', async () => {
    const { phone } = await connectedMidiOut();

    for (let playedMs = 0; playedMs < 3_600_000; playedMs += STEADY_MS) {
      phone.failSend();
      await wait(FIRST_RETRY_MS);
      expect(phone.openPortId).toBe(PERIPHERAL.id);
      await wait(STEADY_MS);
    }
  });

  it('waits longer when the port fails again straight after opening', async () => {
    const { midiOut, phone } = await connectedMidiOut();
    phone.failSend();
    await wait(FIRST_RETRY_MS);

    phone.failSend();
    await wait(FIRST_RETRY_MS);

    expect(midiOut.state()).toBe('error');
  });
});

describe('any run of cable trouble', () => {
  const answers = ['opens', 'busy', 'fails'];
  const troubles = fc.array(
    fc.constantFrom(
      ({ phone }) => phone.plugIn(),
      ({ phone }) => phone.plugIn([{ ...PERIPHERAL, id: 8 }]),
      ({ phone }) => phone.plugIn([]),
      ({ phone }) => phone.unplug(),
      ({ phone }) => phone.failSend(),
      ({ midiOut }) => midiOut.retry(),
      ({ midiOut }) => midiOut.setEnabled(true),
      ({ midiOut }) => midiOut.setEnabled(false),
      ...answers.map(answer => rig => rig.phone.answerOpen(answer)),
      ...[...answers, 'waits'].map(next => rig => (rig.phone.nextOpens = next)),
      ...[0, FIRST_RETRY_MS, PATIENCE_MS].map(ms => () => wait(ms)),
    ),
    { minLength: 5, maxLength: 30, size: 'max' },
  );
  const forAllTroubles = check =>
    fc.assert(fc.asyncProperty(troubles, check), { seed: 1, numRuns: 500 });

  async function freshRig() {
    jest.clearAllTimers();
    return enabledMidiOut();
  }

  it('never shows connected without an open port', () =>
    forAllTroubles(async events => {
      const rig = await freshRig();
      for (const event of events) {
        await event(rig);
        const connected = rig.midiOut.state() === 'connected';
        expect(connected && rig.phone.openPortId === null).toBe(false);
      }
    }));

  it('ends connected, unasked, once the trouble stops', () =>
    forAllTroubles(async events => {
      const rig = await freshRig();
      for (const event of events) await event(rig);

      rig.phone.nextOpens = 'opens';
      rig.midiOut.setEnabled(true);
      rig.phone.plugIn();
      await wait(PATIENCE_MS + SLOWEST_RETRY_MS);

      expect(rig.midiOut.state()).toBe('connected');
      expect(rig.phone.openPortId).toBe(PERIPHERAL.id);
    }));
});
