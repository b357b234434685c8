import { renderApp, tap } from '../../../test/renderApp';
import { endGesture, touch, touchOnItsWay } from '../../../test/touchSurface';

async function holdTwoKeys() {
  const services = await renderApp();
  await tap('Play', 'tab');
  await touch('down', { 1: 'D4', 2: 'G4' });
  return services;
}

beforeEach(() => endGesture.mockClear());

describe("the keyboard's gesture", () => {
  it('goes on while a finger is still down', async () => {
    await holdTwoKeys();

    await touch('up', { 1: 'D4' }, { fingersLeft: 1 });

    expect(endGesture).not.toHaveBeenCalled();
  });

  it.each([
    ['the last finger lifts', 'up'],
    ['the system takes the touches', 'cancel'],
  ])('ends when %s', async (_, phase) => {
    await holdTwoKeys();

    await touch(phase, { 1: 'D4', 2: 'G4' });

    expect(endGesture).toHaveBeenCalledTimes(1);
  });

  it('starts no note for a touch that arrives after the keys have gone', async () => {
    const { player } = await holdTwoKeys();
    const deliver = await touchOnItsWay('down', { 3: 'A4' });

    await tap('Pads', 'radio');
    await deliver();

    expect(player.soundingPitches()).toEqual([]);
  });
});
