import type { Billing } from './billing';
import type { Device } from './device';
import type { Microphone } from './microphone';
import type { MidiOut } from './midiOut';
import type { Player } from './player';
import type { ShareSheet } from './shareSheet';
import type { Storage } from './storage';

/** Everything the app needs from outside itself. An entry point hands it in. */
export interface Services {
  billing: Billing;
  device: Device;
  microphone: Microphone;
  midiOut: MidiOut;
  player: Player;
  shareSheet: ShareSheet;
  storage: Storage;
  /** A random UUID. Hermes has no source of them. */
  newId: () => string;
}
