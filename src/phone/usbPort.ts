import type { PhonePlatform } from '../services/device';
import type { AbsentReason } from '../services/midiOut';
import type { MidiPort, MidiSetup } from './specs/NativeUsbMidi';

// Inter-Device Audio and MIDI is the link between an iPhone and a Mac. Apple
// does not document the driver's id, and translates the rest of the port's name.
const IDAM_DRIVER = 'com.apple.AppleIDAMDriver';
const IDAM_IN_NAME = 'IDAM';

/** The port that leads to the computer: never another app's, nor an instrument's. */
export function findComputerPort(
  platform: PhonePlatform,
  ports: MidiPort[],
): MidiPort | undefined {
  if (platform === 'android') {
    return ports.find(port => port.driver === 'usb' && !port.accessory);
  }
  // Another app's port has no driver, and can have any name.
  const hardware = ports.filter(port => port.driver !== '' && !port.offline);
  return (
    hardware.find(port => port.driver === IDAM_DRIVER) ??
    hardware.find(port => port.name.includes(IDAM_IN_NAME))
  );
}

/** `opening` means that all is set, and the system has yet to publish the port. */
export function whyNoPort(
  platform: PhonePlatform,
  setup: MidiSetup,
): AbsentReason {
  if (!setup.supported) return 'unsupported';
  if (platform === 'ios') return 'noHost';
  if (!setup.cable) return 'noCable';
  return setup.midiMode ? 'opening' : 'wrongMode';
}
