import { createPhoneMicrophone } from '../../src/phone/phoneMicrophone';
import { fakeAudioApi } from '../../test/audioApi.fake';

const AT_REST = {
  recording: false,
  holdsFocus: false,
  session: { iosCategory: 'playback', iosMode: 'default' },
};

function phoneWith(conditions = {}) {
  const { audioManager, recorder, phone } = fakeAudioApi();
  Object.assign(phone, conditions);
  const listener = { onSamples: jest.fn(), onLost: jest.fn() };
  const microphone = createPhoneMicrophone(audioManager, recorder);
  return { microphone, phone, listener };
}

async function recording() {
  const rig = phoneWith();
  await rig.microphone.start(rig.listener);
  return rig;
}

it("lets other apps' music play on under the phone's own sounds", () => {
  const { phone } = phoneWith();

  expect(phone.session.iosOptions).toEqual(['mixWithOthers']);
});

describe('permission', () => {
  it.each([
    ['Granted', true],
    ['Denied', false],
    ['Undetermined', false],
  ])("reads the prompt's answer %s as %s", async (answerToPrompt, allowed) => {
    const { microphone, phone } = phoneWith({ answerToPrompt });

    expect(await microphone.requestPermission()).toBe(allowed);
    expect(phone.prompts).toBe(1);
  });

  it('is not asked for again once granted', async () => {
    const { microphone, phone } = phoneWith({ permission: 'Granted' });

    expect(await microphone.requestPermission()).toBe(true);
    expect(phone.prompts).toBe(0);
  });
});

describe('recording', () => {
  it("turns off the system's voice processing", async () => {
    const { phone } = await recording();

    expect(phone.session.iosMode).toBe('measurement');
  });

  it('passes on the rate that the device really delivers', async () => {
    const { phone, listener } = await recording();

    phone.hear([0.5], 48000);

    expect(listener.onSamples).toHaveBeenCalledWith(
      Float32Array.of(0.5),
      48000,
    );
  });

  it('passes on only the filled part of a short buffer', async () => {
    const { phone, listener } = await recording();

    phone.hear([0.5, 0.25, 0, 0], 44100, 2);

    expect([...listener.onSamples.mock.calls[0][0]]).toEqual([0.5, 0.25]);
  });

  it('reports a call when it begins, and not when it ends', async () => {
    const { phone, listener } = await recording();

    phone.interrupt('began');
    phone.interrupt('ended');

    expect(listener.onLost.mock.calls).toEqual([['interrupted']]);
  });

  it('reports a recorder that breaks', async () => {
    const { phone, listener } = await recording();

    phone.breakDown();

    expect(listener.onLost).toHaveBeenCalledWith('failed');
  });

  it('refuses a second listener and keeps the first', async () => {
    const { microphone, phone, listener } = await recording();

    await expect(microphone.start({})).rejects.toThrow('already recording');
    phone.hear([0.5], 44100);

    expect(listener.onSamples).toHaveBeenCalledTimes(1);
  });
});

describe('stopping', () => {
  it('gives back the audio focus and the full speaker level', async () => {
    const { microphone, phone } = await recording();

    await microphone.stop();

    expect(phone).toMatchObject(AT_REST);
  });

  it('lets go of a recorder that has broken', async () => {
    const { microphone, phone } = await recording();
    phone.breakDown();

    await microphone.stop();

    expect(phone).toMatchObject(AT_REST);
  });

  it('delivers no late samples', async () => {
    const { microphone, phone, listener } = await recording();

    await microphone.stop();
    phone.hear([0.5], 44100);

    expect(listener.onSamples).not.toHaveBeenCalled();
  });
});

describe.each(['inCall', 'broken'])('a failed start (%s)', cause => {
  it('rejects and leaves the phone as it was', async () => {
    const { microphone, phone, listener } = phoneWith({ [cause]: true });

    await expect(microphone.start(listener)).rejects.toThrow();

    expect(phone).toMatchObject(AT_REST);
  });

  it('does not spoil the next one', async () => {
    const { microphone, phone, listener } = phoneWith({ [cause]: true });
    await microphone.start(listener).catch(() => {});
    phone[cause] = false;

    await microphone.start(listener);

    expect(phone.recording).toBe(true);
  });
});
