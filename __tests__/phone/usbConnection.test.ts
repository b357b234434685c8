import { PATIENCE_MS } from '../../src/phone/usbConnection';
import { PERIPHERAL } from '../../test/usbMidi.fake';
import { connectedMidiOut, enabledMidiOut, wait } from './enabledMidiOut';

jest.useFakeTimers();

describe('following the cable', () => {
  it('tells its listener of each step from no cable to an open port', async () => {
    const { midiOut, phone } = await enabledMidiOut();
    const steps = [];
    midiOut.onState(state => steps.push([state, midiOut.reason()]));

    phone.change({ cable: true });
    phone.plugIn();
    await wait();

    expect(steps).toEqual([
      ['absent', 'wrongMode'],
      ['absent', 'opening'],
      ['connected', 'portOpen'],
    ]);
  });

  it('closes the port when the cable is pulled', async () => {
    const { phone, status } = await connectedMidiOut();

    phone.unplug();

    expect(status()).toEqual(['absent', 'noCable']);
    expect(phone.openPortId).toBeNull();
  });

  it('leaves an open port alone when another app publishes one', async () => {
    const { phone } = await connectedMidiOut();

    phone.plugIn([{ id: 9, name: 'Synth', driver: 'other' }, PERIPHERAL]);

    expect(phone.opens).toEqual([PERIPHERAL.id]);
  });

  it('reconnects when the cable was swapped between two reports', async () => {
    const { midiOut, phone } = await connectedMidiOut();
    const states = [];
    midiOut.onState(state => states.push(state));

    phone.plugIn([{ ...PERIPHERAL, id: 8 }]);
    await wait();

    expect(states).toEqual(['absent', 'connected']);
    expect(phone.openPortId).toBe(8);
  });

  it('calls a phone unsupported when its MIDI mode brings no port', async () => {
    const { phone, status } = await enabledMidiOut();

    phone.plugIn([]);
    await wait(PATIENCE_MS);

    expect(status()).toEqual(['absent', 'unsupported']);
  });

  it.each([500, 10_000])('takes a port that comes %i ms late', async lateMs => {
    const { midiOut, phone } = await enabledMidiOut();
    phone.plugIn([]);
    await wait(lateMs);

    phone.plugIn();
    await wait(PATIENCE_MS);

    expect(midiOut.state()).toBe('connected');
  });
});

describe('while the port is opening', () => {
  async function opening() {
    const enabled = await enabledMidiOut();
    enabled.phone.nextOpens = 'waits';
    enabled.phone.plugIn();
    await wait();
    return enabled;
  }

  it('is not connected yet', async () => {
    const { status } = await opening();

    expect(status()).toEqual(['absent', 'opening']);
  });

  it.each(['opens', 'busy', 'fails'])(
    'ignores the answer "%s" once the cable is pulled',
    async answer => {
      const { phone, status } = await opening();

      phone.unplug();
      phone.answerOpen(answer);
      await wait(PATIENCE_MS);

      expect(status()).toEqual(['absent', 'noCable']);
    },
  );

  it("does not take the old port's answer for the new one's", async () => {
    const { phone, status } = await opening();
    phone.plugIn([{ ...PERIPHERAL, id: 8 }]);

    phone.answerOpen('opens');
    await wait();

    expect(status()).toEqual(['absent', 'opening']);
  });

  it('ends up holding nothing if it is disabled meanwhile', async () => {
    const { midiOut, phone, status } = await opening();

    midiOut.setEnabled(false);
    phone.answerOpen('opens');
    await wait();

    expect(status()).toEqual(['absent', 'disabled']);
    expect(phone.openPortId).toBeNull();
  });
});

describe('when disabled', () => {
  it('frees the port for other apps', async () => {
    const { midiOut, phone } = await connectedMidiOut();

    midiOut.setEnabled(false);

    expect(phone.openPortId).toBeNull();
  });

  it('opens nothing, even when asked to retry', async () => {
    const { midiOut, phone } = await enabledMidiOut();
    midiOut.setEnabled(false);

    phone.plugIn();
    midiOut.retry();
    await wait();

    expect(phone.opens).toEqual([]);
  });

  it('finds a cable that is already in when enabled again', async () => {
    const { midiOut } = await connectedMidiOut();
    midiOut.setEnabled(false);

    midiOut.setEnabled(true);
    await wait();

    expect(midiOut.state()).toBe('connected');
  });
});
