import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { openPhone, type Finger } from './phone';

/** Longer than the wait for a second tap, and than any glide of the view. */
const SETTLE_MS = 700;
/** The middle of the first beat. */
const FIRST_NOTE_X = 74;
const GREEN = [10, 107, 82];

describe('humming a melody and editing it by touch', () => {
  let phone: Awaited<ReturnType<typeof openPhone>>;

  const roll = () => phone.page.getByRole('slider', { name: /^Idea grid/ });
  const settle = () => phone.page.waitForTimeout(SETTLE_MS);

  /** Waits until the roll describes its selected note with these words. */
  const selects = (words: string) =>
    roll()
      .and(phone.page.locator(`[aria-valuetext*="${words}"]`))
      .waitFor();

  /** The first note, found by its colour as an eye would. */
  async function firstNote() {
    const box = await roll().boundingBox();
    const picture = await roll().screenshot({ scale: 'css' });
    const rows = await phone.page.evaluate(
      async ({ base64, column, green }) => {
        const image = new Image();
        image.src = `data:image/png;base64,${base64}`;
        await image.decode();
        const strip = new OffscreenCanvas(1, image.height).getContext('2d');
        strip.drawImage(image, -column, 0);
        const { data } = strip.getImageData(0, 0, 1, image.height);
        return [...Array(image.height).keys()].filter(y =>
          green.every((level, index) => data[4 * y + index] === level),
        );
      },
      {
        base64: picture.toString('base64'),
        column: FIRST_NOTE_X,
        green: GREEN,
      },
    );
    const y = box.y + (rows[0] + rows.at(-1)) / 2;
    return { x: box.x + FIRST_NOTE_X, y, height: rows.at(-1) - rows[0] };
  }

  async function drag(from: Finger, right: number, down: number) {
    await phone.touch('Start', [{ x: from.x, y: from.y }]);
    for (const share of [0.4, 0.7, 1]) {
      await phone.touch('Move', [
        { x: from.x + right * share, y: from.y + down * share },
      ]);
    }
    await phone.touch('End');
    await settle();
  }

  before(async () => {
    phone = await openPhone();
    await phone.tap('Record');
    await phone.page.getByText(/^0:0[6-9]$/).waitFor();
    await phone.tap('Finish recording');
    await roll().waitFor();
    await settle();
  });

  after(() => phone.close());

  it('shows the eight notes in their key', async () => {
    assert.equal(await roll().getAttribute('aria-label'), 'Idea grid, 8 notes');
    await phone.page
      .getByRole('button', { name: 'A minor', exact: true })
      .waitFor();
  });

  it('selects the note that is tapped', async () => {
    const { x, y } = await firstNote();
    await phone.page.touchscreen.tap(x, y);
    await selects('A3, bar 1, beat 1,');
  });

  it('drags the note up two rows', async () => {
    const note = await firstNote();
    await drag(note, 0, -2.2 * note.height);
    await selects('B3, bar 1, beat 1,');
  });

  it('adds a note with a double tap', async () => {
    const { x, y, height } = await firstNote();
    const finger = { x, y: y + 2.2 * height };
    // Sent without waiting, so that a slow machine cannot part the two taps.
    await Promise.all([
      phone.touch('Start', [finger]),
      phone.touch('End'),
      phone.touch('Start', [finger]),
      phone.touch('End'),
    ]);
    await selects('Note 2 of 9');
  });

  it('plays to the end', async () => {
    await phone.tap('Play');
    for (const name of ['Stop', 'Play']) {
      await phone.page.getByRole('button', { name, exact: true }).waitFor();
    }
  });

  it('has the edits after a reload', async () => {
    await phone.page.reload();
    await phone.tap(/^Current sketch/);
    await phone.tap('Edit notes');
    await selects('B3, bar 1, beat 1,');
    await selects('Note 1 of 9');
  });
});
