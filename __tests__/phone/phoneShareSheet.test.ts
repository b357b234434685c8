import { createPhoneShareSheet } from '../../src/phone/phoneShareSheet';

const EVERY_BYTE = Uint8Array.from({ length: 256 }, (_, byte) => byte);

async function share(platform, answer = async () => ({ success: true })) {
  const open = jest.fn(answer);
  const sheet = createPhoneShareSheet({ open }, platform);
  const outcome = await sheet.shareMidiFile('Canción 1.mid', EVERY_BYTE);
  return { outcome, options: open.mock.calls[0][0] };
}

it('hands over every byte unchanged, as MIDI', async () => {
  const { options } = await share('ios');

  const base64 = Buffer.from(EVERY_BYTE).toString('base64');
  expect(options.url).toBe(`data:audio/midi;base64,${base64}`);
});

it.each([
  ['ios', 'Canción 1.mid'],
  ['android', 'Canción 1'],
])('names the file so that %s shows one .mid', async (platform, filename) => {
  expect((await share(platform)).options).toMatchObject({ filename });
});

it("keeps the file where Android's file provider can reach it", async () => {
  expect((await share('android')).options.useInternalStorage).toBe(true);
});

it.each([
  [true, 'shared'],
  [false, 'dismissed'],
])('reads success %s as %s', async (success, expected) => {
  const { outcome } = await share('ios', async ({ failOnCancel = true }) => {
    if (!success && failOnCancel) throw new Error('User did not share');
    return { success };
  });

  expect(outcome).toBe(expected);
});

it('rejects when the sheet cannot open', async () => {
  const broken = () => Promise.reject(new Error('No activity'));

  await expect(share('android', broken)).rejects.toThrow('No activity');
});
