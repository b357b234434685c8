import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { openPhone } from './phone';

const DEMO_HUM_MS = 5500;

describe('playing a hummed idea into a computer', () => {
  let phone: Awaited<ReturnType<typeof openPhone>>;

  const shows = (words: string) =>
    phone.page.getByText(words, { exact: true }).waitFor();
  const cable = (name: string) =>
    phone.inPanel(panel => panel.getByRole('button', { name }).click());
  // The panel is hidden at phone size, and keeps up all the same.
  const computerShows = (words: RegExp) =>
    phone.page
      .getByLabel('Dev panel')
      .getByText(words)
      .waitFor({ state: 'attached' });

  before(async () => {
    phone = await openPhone();
    await phone.tap('Play', 'tab');
    await phone.tap('USB MIDI, needs Pro');
    await phone.tap(/^Buy/);
  });
  after(() => phone.close());

  it('follows the cable in the guide', async () => {
    await phone.tap('USB MIDI');
    await shows('No cable found');

    await cable('Plug in');

    await shows('Connected');
  });

  it('sends a test note on the chosen channel', async () => {
    await phone.tap('Channel, 1');
    await phone.tap('5', 'radio');

    await phone.tap('Send test note');

    await computerShows(/ch 5 note on 60[^]*ch 5 note off 60/);
  });

  it("delivers the idea's notes", async () => {
    await phone.tap('Back');
    await phone.tap('Capture', 'tab');
    await phone.tap('Record');
    await phone.page.waitForTimeout(DEMO_HUM_MS);
    await phone.tap('Finish recording');
    await phone.tap('Loop', 'switch');

    await phone.tap('Play');

    await computerShows(/(note on[^]*){4}/);
  });

  it('leaves nothing sounding after the cable is pulled and put back', async () => {
    await cable('Unplug');
    await phone.tap('Stop');

    await cable('Plug in');

    await computerShows(/ch 5 control 123/);
    const panel = await phone.page.getByLabel('Dev panel').textContent();
    assert.match(panel, /Sounding on the computer: nothing/);
  });
});
