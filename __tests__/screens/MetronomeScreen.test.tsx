import { act, fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { gaps } from '../../test/clocks';
import { renderApp, restartApp, tap, wait } from '../../test/renderApp';
import { tapSurface } from '../../test/touchSurface';

const button = name => screen.getByRole('button', { name });
const lights = () =>
  screen
    .getAllByTestId('beatLight', { includeHiddenElements: true })
    .map(light => getAnimatedStyle(light).opacity);

async function openMetronome() {
  const services = await renderApp();
  await tap('Metronome', 'tab');
  return services;
}

async function runFor(ms) {
  const services = await openMetronome();
  await tap('Start');
  await wait(ms);
  return services;
}

it('lights the beat being heard, not the one scheduled next', async () => {
  const { player } = await runFor(1000);

  expect(player.clicks).toHaveLength(3);
  expect(lights()).toEqual([0, 1, 0, 0]);
});

it('puts the lights out on Stop', async () => {
  await runFor(300);

  await tap('Stop');
  await wait(100);

  expect(lights()).toEqual([0, 0, 0, 0]);
});

it('keeps stepping while Faster is held', async () => {
  await openMetronome();

  await fireEvent(button('Faster'), 'longPress');
  for (let steps = 0; steps < 5; steps++) await wait(70);

  expect(screen.getByText('125')).toBeOnTheScreen();
});

it('names the tempo that the slider sets', async () => {
  await openMetronome();

  await fireEvent(screen.getByLabelText('Tempo'), 'slidingComplete', 70);

  expect(screen.getByText('BPM · Adagio')).toBeOnTheScreen();
});

it('times a tap from the finger landing, however long it stays', async () => {
  await openMetronome();

  for (const heldMs of [20, 300]) {
    await fireEvent(button('Tap tempo'), 'pressIn');
    await wait(heldMs);
    await tap('Tap tempo');
    await wait(600 - heldMs);
  }

  expect(screen.getByText('100')).toBeOnTheScreen();
});

it('says that 6/8 counts dotted quarters', async () => {
  await openMetronome();

  await tap('6/8', 'radio');

  expect(screen.getByText(/Dotted quarters per minute/)).toBeOnTheScreen();
});

it('remembers the tempo and metre after a restart', async () => {
  const services = await openMetronome();
  await tap('Faster');
  await tap('3/4', 'radio');

  await restartApp(services);
  await tap('Metronome', 'tab');

  expect(screen.getByText('121')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '3/4' })).toBeChecked();
});

it('keeps time while the user plays on the Play tab', async () => {
  const { player } = await runFor(700);

  await tap('Play', 'tab');
  await tapSurface('D4');
  await wait(1500);

  expect(gaps(player.clicks.map(click => click.atSeconds))).toEqual(
    Array(4).fill(0.5),
  );
});

it('stops for a take', async () => {
  const { player } = await runFor(200);

  await tap('Capture', 'tab');
  await tap('Record');
  await wait(2000);

  expect(player.clicks).toHaveLength(1);
});

it('stops in the background', async () => {
  const { device } = await runFor(200);

  await act(device.goToBackground);

  expect(button('Start')).toBeOnTheScreen();
});
