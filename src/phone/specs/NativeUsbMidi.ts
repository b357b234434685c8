import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** Somewhere the system can send MIDI. */
export type MidiPort = {
  id: number;
  name: string;
  /** Android: `usb` or `other`. iOS: the id of the driver that owns it. */
  driver: string;
  /** Android: an instrument plugged into the phone, with the phone as host. */
  accessory?: boolean;
  /** iOS: remembered by the system, but not there now. */
  offline?: boolean;
};

export type MidiSetup = {
  supported: boolean;
  ports: MidiPort[];
  /** Android: a computer is on the cable. Undocumented, so only a hint. */
  cable?: boolean;
  /** Android: the USB mode is MIDI. Also only a hint. */
  midiMode?: boolean;
};

/**
 * `send` and `dropScheduled` return a value only because that makes them run in
 * the caller's own turn. A void method waits behind other modules' work.
 */
export interface Spec extends TurboModule {
  /** Reports the setup now and after every change. Safe to call again. */
  watch(): void;
  /** Replaces any port that is open or opening. False if another app has it. */
  open(portId: number): Promise<boolean>;
  /** Closes the port once every message that is due has gone out. */
  close(): void;
  /** Messages go out by due time, and in the order given when times are equal. */
  send(status: number, data1: number, data2: number, delayMs: number): boolean;
  /** Drops the messages given so far that are not due yet. */
  dropScheduled(): boolean;
  readonly onSetup: CodegenTypes.EventEmitter<MidiSetup>;
  /** The open port refused a message, and has been closed. */
  readonly onSendFailed: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('UsbMidi');
