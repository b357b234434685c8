import { PERIPHERAL } from '../../test/usbMidi.fake';
import { connectedMidiOut, enabledMidiOut, wait } from './enabledMidiOut';

jest.useFakeTimers();

describe('the bytes on the wire', () => {
  it.each([
    [1, 0x90],
    [10, 0x99],
    [16, 0x9f],
  ])('puts channel %i in the status byte', async (channel, status) => {
    const { midiOut, phone } = await connectedMidiOut();

    midiOut.noteOn(channel, 60, 100);

    expect(phone.sent[0].bytes).toEqual([status, 60, 100]);
  });

  it('sends a control change at once', async () => {
    const { midiOut, phone } = await connectedMidiOut();

    midiOut.controlChange(2, 123, 0);

    expect(phone.sent).toMatchObject([{ bytes: [0xb1, 123, 0], delayMs: 0 }]);
  });

  it('leaves the waiting to the native queue', async () => {
    const { midiOut, phone } = await connectedMidiOut();

    midiOut.noteOn(1, 60, 100, 120);
    midiOut.noteOff(1, 60, 370);

    expect(phone.sent.map(message => message.delayMs)).toEqual([120, 370]);
  });

  it('keeps a live note-off when scheduled notes are dropped', async () => {
    const { midiOut, phone } = await connectedMidiOut();
    midiOut.noteOn(1, 64, 100, 120);
    midiOut.noteOff(1, 60);

    midiOut.dropScheduled();

    expect(phone.sent).toMatchObject([{ bytes: [0x80, 60, 64] }]);
  });

  it('sends without a cable, for the music apps on the phone', async () => {
    const { midiOut, phone } = await enabledMidiOut();

    midiOut.noteOn(1, 60, 100);

    expect(phone.sent).toMatchObject([
      { portId: null, bytes: [0x90, 60, 100] },
    ]);
  });
});

describe('choosing the port on Android', () => {
  const otherApp = { id: 1, name: 'USB Peripheral Port', driver: 'other' };
  const keyboard = { id: 2, name: 'Keys', driver: 'usb', accessory: true };

  it("plays to the USB peripheral port, never to another app's", async () => {
    const { midiOut, phone } = await enabledMidiOut();
    phone.plugIn([otherApp, PERIPHERAL]);
    await wait();

    midiOut.noteOn(1, 60, 100);
    midiOut.noteOff(1, 60);

    expect(phone.sent).toMatchObject([
      { portId: PERIPHERAL.id, bytes: [0x90, 0x3c, 0x64] },
      { portId: PERIPHERAL.id, bytes: [0x80, 0x3c, 0x40] },
    ]);
  });

  it.each([
    ["another app's port", otherApp],
    ['an instrument plugged into the phone', keyboard],
  ])('does not take %s for the computer', async (_, port) => {
    const { phone } = await enabledMidiOut();

    phone.change({ ports: [port] });

    expect(phone.opens).toEqual([]);
  });

  it.each([
    ['noCable', { cable: false }],
    ['noCable', { cable: false, midiMode: true }],
    ['wrongMode', { cable: true, midiMode: false }],
    ['opening', { cable: true, midiMode: true }],
    ['unsupported', { supported: false, cable: true }],
  ])('says %s with no port and %j', async (reason, setup) => {
    const { phone, status } = await enabledMidiOut();

    phone.change(setup);

    expect(status()).toEqual(['absent', reason]);
  });

  it('trusts the port over a phone that reports no cable', async () => {
    const { midiOut, phone } = await enabledMidiOut();

    phone.change({ cable: false, ports: [PERIPHERAL] });
    await wait();

    expect(midiOut.state()).toBe('connected');
  });
});

describe('choosing the port on an iPhone', () => {
  const driver = 'com.apple.AppleIDAMDriver';
  const mac = { id: 3, name: 'Hôte MIDI IDAM', driver };
  const network = {
    id: 4,
    name: 'Red',
    driver: 'com.apple.AppleMIDIRTPDriver',
  };

  it.each([
    ['by its driver', { ...mac, name: 'Mac' }],
    ['by its name if the driver is renamed', { ...mac, driver: 'com.apple.X' }],
  ])('finds the Mac %s', async (_, port) => {
    const { phone } = await enabledMidiOut('ios');

    phone.change({ ports: [network, port] });

    expect(phone.opens).toEqual([mac.id]);
  });

  it.each([
    ['only a network port', network],
    ['a Mac that has gone offline', { ...mac, offline: true }],
    ["another app's port named like the Mac's", { ...mac, driver: '' }],
  ])('finds no host with %s', async (_, port) => {
    const { phone, status } = await enabledMidiOut('ios');

    phone.change({ ports: [port] });

    expect(status()).toEqual(['absent', 'noHost']);
  });
});
