import { createSharedMicrophone } from '../../src/pitch/sharedMicrophone';
import { fakeMicrophone } from '../../test/microphone.fake';

const newListener = () => ({ onSamples: jest.fn(), onLost: jest.fn() });

function newShared(options = {}) {
  const device = fakeMicrophone(options);
  return {
    device,
    shared: createSharedMicrophone(device),
    first: newListener(),
    second: newListener(),
  };
}

it('gives the sound to the last of two quick askers', async () => {
  const { device, shared, first, second } = newShared();

  await Promise.all([shared.open(first), shared.open(second)]);
  device.hear(new Float32Array(8));

  expect(first.onSamples).not.toHaveBeenCalled();
  expect(second.onSamples).toHaveBeenCalledTimes(1);
});

it('tells a listener that it lost the microphone to another', async () => {
  const { shared, first, second } = newShared();
  await shared.open(first);

  await shared.open(second);

  expect(first.onLost).toHaveBeenCalledWith('interrupted');
});

it('keeps recording when an earlier listener closes late', async () => {
  const { device, shared, first, second } = newShared();
  await shared.open(first);
  await shared.open(second);

  await shared.close(first);

  expect(device.isRecording()).toBe(true);
});

it('ends up recording after open, close and open in one moment', async () => {
  const { device, shared, first } = newShared();

  await Promise.all([
    shared.open(first),
    shared.close(first),
    shared.open(first),
  ]);

  expect(device.isRecording()).toBe(true);
});

it('records nothing without permission', async () => {
  const { device, shared, first } = newShared({ allowed: false });

  expect(await shared.open(first)).toBe('denied');
  expect(device.isRecording()).toBe(false);
});
