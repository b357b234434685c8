import assert from 'node:assert/strict';
import { after, afterEach, before, describe, it } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { openPhone } from './phone';

/** The light theme's green, which a key or pad takes under a finger. */
const LIT = 'rgb(10, 107, 82)';

describe('playing with several fingers', () => {
  let phone: Awaited<ReturnType<typeof openPhone>>;

  before(async () => {
    phone = await openPhone();
    await phone.tap('Play', 'tab');
  });
  after(() => phone.close());

  /** A finger near the player's edge of the key or control with this label. */
  async function fingerOn(label: string, id: number) {
    const box = await phone.page
      .getByLabel(label, { exact: true })
      .boundingBox();
    return { id, x: box.x + 0.5 * box.width, y: box.y + 0.8 * box.height };
  }

  function litLabels() {
    return phone.page
      .getByRole('button')
      .evaluateAll(
        (buttons, lit) =>
          buttons
            .filter(button => getComputedStyle(button).backgroundColor === lit)
            .map(button => button.ariaLabel),
        LIT,
      );
  }

  async function expectLit(labels: string[]) {
    for (let tries = 0; tries < 100; tries++) {
      if (isDeepStrictEqual(await litLabels(), labels)) break;
      await phone.page.waitForTimeout(100);
    }
    assert.deepEqual(await litLabels(), labels);
  }

  afterEach(() => expectLit([]));

  it('holds ten keys at once', async () => {
    const labels = 'D4 E4 F♯4 G4 A4 D5 E5 F♯5 G5 A5'.split(' ');

    await phone.touch('Start', await Promise.all(labels.map(fingerOn)));

    await expectLit(labels);
    await phone.touch('End');
  });

  it('slides one finger while another holds, then is cancelled', async () => {
    const holding = await fingerOn('C4, tonic', 0);
    await phone.touch('Start', [holding, await fingerOn('E4', 1)]);

    await phone.touch('Move', [holding, await fingerOn('G4', 1)]);

    await expectLit(['C4, tonic', 'G4']);
    await phone.touch('Cancel');
  });

  it('shifts one octave with the other hand while a key is held', async () => {
    const holding = await fingerOn('D4', 0);
    const tapping = await fingerOn('Octave up', 1);
    await phone.touch('Start', [holding]);

    await phone.touch('Start', [holding, tapping]);
    await phone.touch('End', [tapping]);

    await expectLit(['D5']);
    await phone.touch('End');
    await phone.tap('Octave down');
  });

  it('lets go of a held key when the phone is turned', async () => {
    await phone.touch('Start', [await fingerOn('D4', 0)]);
    await expectLit(['D4']);

    await phone.page.setViewportSize({ width: 844, height: 390 });

    await phone.page.getByLabel('C6, tonic').waitFor();
    await expectLit([]);
    await phone.touch('End');
  });

  it('keeps the USB chip in view on a small phone, sideways', async () => {
    await phone.page.setViewportSize({ width: 640, height: 360 });

    const chip = await phone.page
      .getByRole('button', { name: 'USB MIDI' })
      .boundingBox();

    assert.ok(chip.x + chip.width <= 640);
  });

  it('lifts one of two fingers from the pads, sideways', async () => {
    await phone.tap('Pads');
    const first = await fingerOn('Pad 1, C3', 0);
    await phone.touch('Start', [first, await fingerOn('Pad 16, D5', 1)]);

    await phone.touch('End', [first]);

    await expectLit(['Pad 16, D5']);
    await phone.touch('End');
  });
});
