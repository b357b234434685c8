import { createRecorder } from '../../src/capture/recorder';
import { createSharedMicrophone } from '../../src/pitch/sharedMicrophone';
import { createSettings } from '../../src/settings/settings';
import { evenNotes, hiss, hum } from '../../test/hums';
import { fakeMicrophone } from '../../test/microphone.fake';
import { fakePlayer } from '../../test/player.fake';
import { fakeStorage } from '../../test/storage.fake';

jest.useFakeTimers();

const THREE_NOTES = hum(evenNotes([60, 62, 64], 0.5));
const settle = () => jest.advanceTimersByTimeAsync(0);

function newRecorder(values = {}, microphone = fakeMicrophone()) {
  const player = fakePlayer();
  const settings = createSettings({ storage: fakeStorage(), notify() {} });
  settings.change(values);
  const melodies = [];
  const notices = [];
  const recorder = createRecorder({
    microphone: createSharedMicrophone(microphone),
    player,
    settings,
    onMelody: melody => melodies.push(melody),
    notify: notice => notices.push(notice),
  });
  return { recorder, microphone, player, melodies, notices };
}

async function recording(values = {}) {
  const parts = newRecorder(values);
  await parts.recorder.start();
  return parts;
}

describe('a take', () => {
  it('runs one recorder when it is started twice', async () => {
    const { recorder } = newRecorder();

    await Promise.all([recorder.start(), recorder.start()]);

    expect(recorder.state.getState()).toEqual({
      status: 'recording',
      problem: null,
    });
  });

  it('gives one melody when it is stopped twice', async () => {
    const { recorder, microphone, melodies } = await recording();
    microphone.hear(THREE_NOTES);

    await Promise.all([recorder.stop(), recorder.stop()]);

    expect(melodies).toHaveLength(1);
  });

  it('leaves the microphone off when it is stopped while starting', async () => {
    const { recorder, microphone } = newRecorder();

    await Promise.all([recorder.start(), recorder.stop()]);

    expect(microphone.isRecording()).toBe(false);
    expect(recorder.state.getState().status).toBe('idle');
  });

  it('reports a microphone that will not start', async () => {
    const { recorder } = newRecorder({}, fakeMicrophone({ broken: true }));

    await recorder.start();

    expect(recorder.state.getState()).toEqual({
      status: 'idle',
      problem: 'failed',
    });
  });

  it.each(['interrupted', 'failed'])(
    'keeps what it heard before the microphone was %s',
    async cause => {
      const { microphone, melodies } = await recording();
      microphone.hear(THREE_NOTES);

      microphone.lose(cause);
      await settle();

      expect(melodies[0].notes.map(note => note.pitch)).toEqual([60, 62, 64]);
      expect(microphone.isRecording()).toBe(false);
    },
  );

  it('stops at 60 seconds and says why', async () => {
    const { microphone, melodies, notices } = await recording();
    const sampleRate = 8000;
    const notes = [
      { pitch: null, seconds: 58 },
      ...evenNotes([60, 62, null, 72], 0.9),
    ];

    microphone.hear(hum(notes, { sampleRate }), sampleRate);
    await settle();

    expect(melodies[0].notes.map(note => note.pitch)).toEqual([60, 62]);
    expect(notices).toEqual(['timeLimit']);
  });
});

describe('the count-in', () => {
  it('is silent unless it is switched on', async () => {
    const { microphone, player } = await recording();

    microphone.hear(hiss(0.1, 0));

    expect(player.clicks).toEqual([]);
  });

  it('clicks one bar of the metronome', async () => {
    const { microphone, player } = await recording({
      countIn: true,
      metronomeBpm: 60,
      metronomeTimeSig: '3/4',
    });

    microphone.hear(hiss(0.1, 0));

    expect(player.clicks).toEqual([
      { accent: 'strong', atSeconds: 0.15 },
      { accent: 'weak', atSeconds: 1.15 },
      { accent: 'weak', atSeconds: 2.15 },
    ]);
  });

  it('ends on beat 0, so a late entry keeps its rest', async () => {
    const { recorder, microphone, melodies } = await recording({
      countIn: true,
      metronomeBpm: 120,
    });

    microphone.hear(hiss(0.2 + 2 + 0.5, 0));
    microphone.hear(THREE_NOTES);
    await recorder.stop();

    expect(melodies[0].notes.map(note => note.startBeat)).toEqual([1, 2, 3]);
  });

  it.each([
    ['4/4', 100, 100],
    ['6/8', 40, 60],
    ['6/8', 240, 180],
  ])(
    'in %s at %i gives an idea at %i BPM',
    async (timeSig, metronomeBpm, bpm) => {
      const { recorder, microphone, melodies } = await recording({
        countIn: true,
        metronomeBpm,
        metronomeTimeSig: timeSig,
      });

      microphone.hear(hiss(3.2, 0));
      microphone.hear(THREE_NOTES);
      await recorder.stop();

      expect(melodies[0]).toMatchObject({ timeSig, bpm });
    },
  );

  it('stops clicking when the take is stopped', async () => {
    const { recorder, microphone, player } = await recording({ countIn: true });
    microphone.hear(hiss(0.1, 0));

    await recorder.stop();

    expect(player.clicks).toEqual([]);
  });
});
