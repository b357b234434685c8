/** @jest-environment ./test/offlineAudioEnvironment.mjs */
import { range } from '../../src/music/numbers';
import { MAX_TONES } from '../../src/sound/synth';
import { createSynthPlayer } from '../../src/sound/synthPlayer';
import {
  between,
  brightness,
  peak,
  renderSound,
  SAMPLE_RATE,
  strengthAt,
} from '../../test/offlineAudio';

const lead = (hz, velocity = 100) => ({ soundId: 'synthLead', hz, velocity });

const onsetSeconds = samples =>
  samples.findIndex(sample => Math.abs(sample) > 1e-4) / SAMPLE_RATE;

/** A player whose audio clock never starts. */
function stalledPlayer() {
  const context = new OfflineAudioContext(1, 128, SAMPLE_RATE);
  jest.spyOn(context, 'resume').mockRejectedValue(new Error('In a call'));
  jest.spyOn(context, 'suspend').mockResolvedValue(undefined);
  return { context, player: createSynthPlayer(() => context) };
}

describe('a tone', () => {
  it('starts within a millisecond of its time', async () => {
    const samples = await renderSound(0.5, player => {
      player.startTone(lead(440), 0.3);
    });

    expect(onsetSeconds(samples)).toBeCloseTo(0.3, 3);
  });

  it('never sounds if cancelled before its time', async () => {
    const samples = await renderSound(0.5, (player, later) => {
      const tone = player.startTone(lead(440), 0.3);
      later(0.2, () => tone.cancel());
    });

    expect(peak(samples)).toBe(0);
  });

  it('is heard even if released at the instant it starts', async () => {
    const samples = await renderSound(0.5, player => {
      player.startTone(lead(440)).release();
    });

    expect(peak(samples)).toBeGreaterThan(0.1);
  });

  it('is unplugged only after its end, even if cancelled', async () => {
    const unpluggedCounts = [];

    await renderSound(1, (player, later, context) => {
      const gains = Object.getPrototypeOf(context.createGain());
      const disconnect = jest.spyOn(gains, 'disconnect');
      player.startTone(lead(440), 0.5).cancel();
      for (const seconds of [0.3, 0.8]) {
        later(seconds, () => {
          player.startTone(lead(550));
          unpluggedCounts.push(disconnect.mock.calls.length);
        });
      }
    });

    expect(unpluggedCounts).toEqual([0, 1]);
  });

  it('gives way if it is the quietest of too many', async () => {
    const samples = await renderSound(1, player => {
      range(2, MAX_TONES).forEach(n => player.startTone(lead(400 + 37 * n)));
      player.startTone(lead(110, 60));
      player.startTone(lead(330), 0.5);
    });

    expect(strengthAt(between(samples, 0.1, 0.5), 110)).toBeGreaterThan(0.01);
    expect(strengthAt(between(samples, 0.6), 110)).toBeLessThan(0.0001);
  });
});

describe('a click', () => {
  const renderClick = accent =>
    renderSound(0.2, player => {
      player.click(accent, 0.1);
    });

  it.each(['strong', 'medium', 'weak'])(
    'that is %s starts on time and ends within 40 ms',
    async accent => {
      const samples = await renderClick(accent);

      expect(onsetSeconds(samples)).toBeCloseTo(0.1, 3);
      expect(peak(between(samples, 0.14))).toBe(0);
    },
  );

  it.each([
    ['strong', 'medium'],
    ['medium', 'weak'],
  ])('that is %s is louder and higher than a %s one', async (more, less) => {
    const [stronger, weaker] = [
      await renderClick(more),
      await renderClick(less),
    ];

    expect(peak(stronger)).toBeGreaterThan(peak(weaker));
    expect(brightness(stronger)).toBeGreaterThan(brightness(weaker));
  });

  it('never sounds if cancelled before its time', async () => {
    const samples = await renderSound(0.2, player => {
      player.click('strong', 0.1).cancel();
    });

    expect(peak(samples)).toBe(0);
  });

  it('stays under full scale on top of a loud chord', async () => {
    const samples = await renderSound(0.5, player => {
      range(1, 10).forEach(n => player.startTone(lead(110 * n, 127)));
      range(1, 40).forEach(n => player.click('strong', n / 100));
    });

    expect(peak(samples)).toBeLessThan(1);
  });
});

describe('the player', () => {
  it('makes no audio context until it is woken', () => {
    const createContext = jest.fn();
    const player = createSynthPlayer(createContext);

    player.nowSeconds();
    player.sleep();

    expect(createContext).not.toHaveBeenCalled();
  });

  it('silences held and scheduled sounds when it sleeps', async () => {
    const samples = await renderSound(1, (player, later) => {
      player.startTone(lead(440));
      player.click('strong', 0.7);
      later(0.4, player.sleep);
    });

    expect(peak(between(samples, 0.41))).toBe(0);
  });

  it('asks for the speaker again after a refusal', () => {
    const { context, player } = stalledPlayer();

    player.wake();
    player.wake();

    expect(context.resume).toHaveBeenCalledTimes(2);
  });

  it('stops making nodes while the audio clock stands still', () => {
    const { context, player } = stalledPlayer();
    range(1, 100).forEach(() => player.startTone(lead(440)).release());
    const createOscillator = jest.spyOn(context, 'createOscillator');

    player.startTone(lead(440));

    expect(createOscillator).not.toHaveBeenCalled();
  });
});
