import { after, before, describe, it } from 'node:test';
import { openPhone } from './phone';

describe('keeping time', () => {
  let phone: Awaited<ReturnType<typeof openPhone>>;

  before(async () => {
    phone = await openPhone();
    await phone.tap('Metronome', 'tab');
  });
  after(() => phone.close());

  it('lights each beat of the bar by the real audio clock', async () => {
    await phone.tap('3/4', 'radio');

    await phone.tap('Start');

    for (const beat of [1, 2, 3, 1]) {
      await phone.page.waitForFunction(index => {
        const lights = document.querySelectorAll('[data-testid=beatLight]');
        return getComputedStyle(lights[index]).opacity === '1';
      }, beat - 1);
    }
  });

  it('slows down for as long as Slower is held', async () => {
    const { x, y } = await phone.page
      .getByRole('button', { name: 'Slower' })
      .boundingBox();

    await phone.touch('Start', [{ x: x + 20, y: y + 20 }]);

    await phone.page.getByText('BPM · Grave').waitFor();
    await phone.touch('End');
  });
});
