import type { PhonePlatform } from '../services/device';
import type { UsbReason } from '../services/midiOut';

const STEPS = {
  android: ['cable', 'mode', 'daw'],
  ios: ['mac', 'enable', 'daw'],
} as const;

/** The last step is never done: a phone cannot tell whether a DAW listens. */
const STEPS_DONE: Record<UsbReason, number> = {
  disabled: 0,
  noCable: 0,
  noHost: 0,
  unsupported: 0,
  wrongMode: 1,
  opening: 2,
  portBusy: 2,
  openFailed: 2,
  sendFailed: 2,
  portOpen: 2,
};

/** For any other reason, what has to happen next is not one of the steps. */
const WAITING_ON_A_STEP: UsbReason[] = [
  'noCable',
  'noHost',
  'wrongMode',
  'portOpen',
];

export interface SetupStep {
  name: (typeof STEPS)[PhonePlatform][number];
  number: number;
  progress: 'done' | 'next' | 'later';
}

export function setupSteps(
  platform: PhonePlatform,
  reason: UsbReason,
): SetupStep[] {
  return STEPS[platform].map((name, index) => ({
    name,
    number: index + 1,
    progress: progressOf(index, reason),
  }));
}

function progressOf(index: number, reason: UsbReason): SetupStep['progress'] {
  const done = STEPS_DONE[reason];
  if (index < done) return 'done';
  return index === done && WAITING_ON_A_STEP.includes(reason)
    ? 'next'
    : 'later';
}
