import type { Unsubscribe } from './unsubscribe';

export type UsbState = 'absent' | 'connected' | 'error';

/** Why the state is `absent`. */
export type AbsentReason =
  | 'disabled'
  | 'noCable'
  | 'wrongMode'
  /** An iPhone cannot tell a missing cable from a Mac that has not enabled it. */
  | 'noHost'
  | 'opening'
  | 'unsupported';

/** Why the state is `error`. */
export type ErrorReason = 'portBusy' | 'openFailed' | 'sendFailed';

export type UsbReason = 'portOpen' | AbsentReason | ErrorReason;

/**
 * MIDI to the computer on the cable. On Android the same messages reach music
 * apps on the phone, cable or not, so callers send in every state.
 * Channels are 1 to 16. Sending never throws: a failure changes the state.
 */
export interface MidiOut {
  /** A port takes one sender at a time, so it is held only while enabled. */
  setEnabled(enabled: boolean): void;
  state(): UsbState;
  reason(): UsbReason;
  /** Fires when the state or its reason changes. */
  onState(listener: (state: UsbState) => void): Unsubscribe;
  /** Looks for the port and tries to open it again. */
  retry(): void;
  noteOn(
    channel: number,
    pitch: number,
    velocity: number,
    delayMs?: number,
  ): void;
  noteOff(channel: number, pitch: number, delayMs?: number): void;
  controlChange(channel: number, controller: number, value: number): void;
  /** Drops every delayed message that is not due yet, note-offs included. */
  dropScheduled(): void;
}
