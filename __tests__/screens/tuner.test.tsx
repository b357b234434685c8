import { act, screen } from '@testing-library/react-native';
import { RETRY_MS } from '../../src/pitch/tuner';
import { fakeDevice } from '../../test/device.fake';
import { hiss } from '../../test/hums';
import { fakeMicrophone } from '../../test/microphone.fake';
import { renderApp, tap, wait } from '../../test/renderApp';
import { tone } from '../../test/tones';

async function openTuner(given = {}) {
  const services = await renderApp(given);
  await tap(/^(Tuner|Afinador)$/, 'tab');
  return {
    ...services,
    play: pitch => act(() => services.microphone.hear(tone(pitch, 0.5))),
  };
}

async function leaveAndReturn(device) {
  await act(device.goToBackground);
  await act(device.returnToForeground);
  await wait(0);
}

describe('the readout', () => {
  it.each([
    [44.9, 'Flat · tune up'],
    [45.04, 'In tune'],
    [45.1, 'Sharp · tune down'],
  ])('says of pitch %f: %s', async (pitch, words) => {
    const { play } = await openTuner();

    await play(pitch);

    expect(screen.getByText(words)).toBeOnTheScreen();
  });

  it('shows a dash for silence', async () => {
    const { play, microphone } = await openTuner();
    await play(69);

    await act(() => microphone.hear(hiss(1, 0)));

    expect(screen.getByLabelText('No note')).toHaveTextContent('—');
  });

  it('follows a new reference while the note sounds', async () => {
    const { play } = await openTuner();
    await play(69);

    await tap('Raise the reference');
    await play(69);

    expect(screen.getByLabelText('−4 cents')).toBeOnTheScreen();
  });

  it('uses Spanish note names and decimals', async () => {
    const device = fakeDevice({ languageTags: ['es-ES'] });
    const { play } = await openTuner({ device });

    await play(68);

    expect(screen.getByLabelText('Sol♯4')).toBeOnTheScreen();
    expect(screen.getByLabelText('415,3 Hz')).toBeOnTheScreen();
  });

  it('keeps the screen awake', async () => {
    const { device } = await openTuner();

    expect(device.awake).toBe(true);
  });
});

describe('the microphone', () => {
  it.each([
    ['Metronome', 'tab'],
    ['Settings', 'button'],
  ])('turns off on leaving for %s', async (name, role) => {
    const { microphone } = await openTuner();

    await tap(name, role);

    expect(microphone.isRecording()).toBe(false);
  });

  it('turns off in the background', async () => {
    const { microphone, device } = await openTuner();

    await act(device.goToBackground);

    expect(microphone.isRecording()).toBe(false);
  });

  it('turns on again on returning to the Tuner', async () => {
    const { microphone, device } = await openTuner();

    await leaveAndReturn(device);

    expect(microphone.isRecording()).toBe(true);
  });

  it('stays off on returning to another screen', async () => {
    const { microphone, device } = await openTuner();
    await tap('Settings');

    await leaveAndReturn(device);

    expect(microphone.isRecording()).toBe(false);
  });

  it('comes back by itself after a call', async () => {
    const { microphone, play } = await openTuner();

    await act(() => microphone.lose('interrupted'));
    await wait(RETRY_MS);
    await play(69);

    expect(screen.getByText('In tune')).toBeOnTheScreen();
  });

  it('can be tried again after a failure', async () => {
    const microphone = fakeMicrophone({ broken: true });
    await openTuner({ microphone });
    microphone.broken = false;

    await tap('Try again');

    expect(microphone.isRecording()).toBe(true);
  });

  it('passes from a take to the Tuner', async () => {
    const { play } = await openTuner();
    await tap('Capture', 'tab');
    await tap('Record');

    await tap('Tuner', 'tab');
    await play(69);

    expect(screen.getByText('In tune')).toBeOnTheScreen();
  });
});

describe('with the microphone denied', () => {
  const openDenied = () =>
    openTuner({ microphone: fakeMicrophone({ allowed: false }) });

  it('leads to the system settings', async () => {
    const { device } = await openDenied();

    await tap('Open Settings');

    expect(device.settingsOpened).toBe(true);
  });

  it('does not ask again when the prompt closes', async () => {
    const { microphone, device } = await openDenied();

    await leaveAndReturn(device);

    expect(microphone.permissionRequests).toBe(1);
    expect(screen.getByText('Zunzun can’t hear you')).toBeOnTheScreen();
  });

  it('listens once it is allowed in the system settings', async () => {
    const { microphone, device } = await openDenied();

    microphone.allowed = true;
    await leaveAndReturn(device);

    expect(microphone.isRecording()).toBe(true);
  });
});
