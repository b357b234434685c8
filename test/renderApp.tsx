import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import App from '../App';
import { fakeBilling } from '../dev/billing.fake';
import { fakeDevice } from './device.fake';
import { evenNotes, hum } from './hums';
import { fakeMicrophone } from './microphone.fake';
import { fakeMidiOut } from './midiOut.fake';
import { fakePlayer } from './player.fake';
import { fakeShareSheet } from './shareSheet.fake';
import { fakeStorage } from './storage.fake';

/** Launches the real app on fakes. */
export async function renderApp({ pro = false, ...given } = {}) {
  const services = {
    billing: fakeBilling('success', { owned: pro }),
    device: fakeDevice(),
    microphone: fakeMicrophone(),
    midiOut: fakeMidiOut(),
    player: fakePlayer(),
    shareSheet: fakeShareSheet(),
    storage: fakeStorage(),
    newId: randomUUID,
    ...given,
  };
  await render(<App services={services} />);
  await wait(100);
  return services;
}

export async function restartApp(services) {
  await screen.unmount();
  return renderApp(services);
}

/** Moves the fake clock on, and lets promises and renders settle. */
export function wait(ms: number) {
  return act(() => jest.advanceTimersByTimeAsync(ms));
}

export async function tap(name: string | RegExp, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
  await wait(0);
}

/** From Capture, records these pitches and stops. */
export async function humTake(
  microphone,
  pitches = [60, 62, 64, 65],
  noteSeconds = 0.5,
) {
  await tap(/^(Record|Grabar)$/);
  await act(() => microphone.hear(hum(evenNotes(pitches, noteSeconds))));
  await tap(/^(Finish recording|Terminar la grabación)$/);
  await wait(500);
}
