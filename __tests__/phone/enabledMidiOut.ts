import { createPhoneMidiOut } from '../../src/phone/phoneMidiOut';
import type { PhonePlatform } from '../../src/services/device';
import { fakeUsbMidi } from '../../test/usbMidi.fake';

/** Lets native replies arrive, and time pass on Jest's fake clock. */
export const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

export async function enabledMidiOut(platform: PhonePlatform = 'android') {
  const { native, phone } = fakeUsbMidi();
  const midiOut = createPhoneMidiOut(native, platform);
  midiOut.setEnabled(true);
  await wait();
  const status = () => [midiOut.state(), midiOut.reason()];
  return { midiOut, phone, status };
}

export async function connectedMidiOut() {
  const enabled = await enabledMidiOut();
  enabled.phone.plugIn();
  await wait();
  return enabled;
}
