import { createSharedMicrophone } from '../../src/pitch/sharedMicrophone';
import { createTuner, RETRY_MS } from '../../src/pitch/tuner';
import { createSettings } from '../../src/settings/settings';
import { fakeMicrophone } from '../../test/microphone.fake';
import { fakeStorage } from '../../test/storage.fake';
import { tone } from '../../test/tones';

jest.useFakeTimers();
afterEach(jest.clearAllTimers);

function tunerOn(microphone) {
  const settings = createSettings({ storage: fakeStorage(), notify() {} });
  const tuner = createTuner({
    microphone: createSharedMicrophone(microphone),
    settings,
  });
  return { ...tuner, status: () => tuner.state.getState().status };
}

async function startedTuner(options = {}) {
  const microphone = fakeMicrophone(options);
  const tuner = tunerOn(microphone);
  await tuner.start();
  return { tuner, microphone };
}

it('moves the needle far more often than it changes the text', async () => {
  const { tuner, microphone } = await startedTuner();
  microphone.hear(tone(69, 1));
  const [onNeedle, onText] = [jest.fn(), jest.fn()];
  tuner.live.subscribe(onNeedle);
  tuner.readout.subscribe(onText);

  microphone.hear(tone(69, 1));

  expect(onNeedle.mock.calls.length).toBeGreaterThan(20);
  expect(onText.mock.calls.length).toBeLessThanOrEqual(5);
});

it('forgets the note when it stops', async () => {
  const { tuner, microphone } = await startedTuner();
  microphone.hear(tone(69, 0.5));

  await tuner.stop();

  expect(tuner.readout.getState()).toBeNull();
});

it('leaves the microphone off when stopped while starting', async () => {
  const microphone = fakeMicrophone();
  const tuner = tunerOn(microphone);

  await Promise.all([tuner.start(), tuner.stop()]);

  expect([tuner.status(), microphone.isRecording()]).toEqual(['off', false]);
});

it('leaves the microphone off when stopped while resuming', async () => {
  const { tuner, microphone } = await startedTuner();
  await tuner.stop();

  await Promise.all([tuner.resume(), tuner.stop()]);

  expect([tuner.status(), microphone.isRecording()]).toEqual(['off', false]);
});

it('listens after a quick start, stop and start', async () => {
  const microphone = fakeMicrophone();
  const tuner = tunerOn(microphone);

  await Promise.all([tuner.start(), tuner.stop(), tuner.start()]);
  microphone.hear(tone(69, 0.5));

  expect(tuner.readout.getState().midi).toBe(69);
});

it('keeps trying through a call, and listens once it ends', async () => {
  const { tuner, microphone } = await startedTuner();
  microphone.broken = true;
  microphone.lose('interrupted');
  await jest.advanceTimersByTimeAsync(10 * RETRY_MS);
  expect(tuner.status()).toBe('failed');

  microphone.broken = false;
  await jest.advanceTimersByTimeAsync(RETRY_MS);

  expect(tuner.status()).toBe('listening');
});

it('stops trying once it is stopped', async () => {
  const { tuner, microphone } = await startedTuner();
  microphone.lose('interrupted');

  await tuner.stop();
  await jest.advanceTimersByTimeAsync(2 * RETRY_MS);

  expect(microphone.isRecording()).toBe(false);
});

it('never prompts when it resumes', async () => {
  const { tuner, microphone } = await startedTuner({ allowed: false });
  await tuner.stop();

  await tuner.resume();

  expect([tuner.status(), microphone.permissionRequests]).toEqual([
    'denied',
    1,
  ]);
});

it('does not take an open prompt for a refusal', async () => {
  const microphone = fakeMicrophone();
  microphone.requestPermission = () => new Promise(() => {});
  const tuner = tunerOn(microphone);
  void tuner.start();
  await jest.advanceTimersByTimeAsync(0);

  await tuner.resume();

  expect(tuner.status()).toBe('off');
});
