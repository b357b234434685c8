/** @jest-environment ./test/offlineAudioEnvironment.mjs */
import { range } from '../../src/music/numbers';
import { midiToHz } from '../../src/music/pitches';
import { SOUND_IDS } from '../../src/music/sounds';
import { CLEAN_LEVEL } from '../../src/sound/mixer';
import {
  between,
  brightness,
  centsFrom,
  peak,
  renderSound,
  rms,
  sharpestEdge,
  strengthAt,
} from '../../test/offlineAudio';

/** A break of this size is 60 dB under full scale. */
const FAINTEST_CLICK = 0.001;

const toneOf = (soundId, pitch, velocity = 127) => ({
  soundId,
  hz: midiToHz(pitch, 440),
  velocity,
});

const renderHeld = (soundId, pitch, velocity = 100, seconds = 1) =>
  renderSound(seconds, player => {
    player.startTone(toneOf(soundId, pitch, velocity));
  });

describe.each(SOUND_IDS)('the %s', soundId => {
  it.each([36, 69, 108])('plays pitch %i within 1 cent', async pitch => {
    const samples = await renderHeld(soundId, pitch, 100, 0.5);

    expect(Math.abs(centsFrom(samples, midiToHz(pitch, 440)))).toBeLessThan(1);
  });

  it('is louder when struck harder', async () => {
    const soft = await renderHeld(soundId, 60, 40);
    const hard = await renderHeld(soundId, 60, 127);

    expect(rms(hard)).toBeGreaterThan(3 * rms(soft));
  });

  it('is brighter when struck harder', async () => {
    const soft = await renderHeld(soundId, 60, 40, 0.5);
    const hard = await renderHeld(soundId, 60, 127, 0.5);

    expect(brightness(hard)).toBeGreaterThan(1.15 * brightness(soft));
  });

  describe.each([
    ['released by a finger', (tone, later) => later(0.4, () => tone.release())],
    [
      'released during its attack',
      (tone, later) => later(0.101, () => tone.release()),
    ],
    ['released ahead of time', tone => tone.release(0.5)],
    ['cancelled', (tone, later) => later(0.4, () => tone.cancel())],
    [
      'cancelled just before its release',
      (tone, later) => {
        tone.release(0.41);
        later(0.4, () => tone.cancel());
      },
    ],
    [
      'cancelled during its release',
      (tone, later) => {
        tone.release(0.38);
        later(0.4, () => tone.cancel());
      },
    ],
  ])('%s', (_, end) => {
    let samples;

    // A low note is smooth from sample to sample, so any click stands out.
    beforeAll(async () => {
      samples = await renderSound(2.2, (player, later) => {
        end(player.startTone(toneOf(soundId, 40), 0.1), later);
      });
    });

    it('sounds, then falls silent', () => {
      expect(peak(samples)).toBeGreaterThan(0.03);
      expect(peak(between(samples, 2.1))).toBe(0);
    });

    it('has no click at either end', () => {
      expect(sharpestEdge(samples)).toBeLessThan(FAINTEST_CLICK);
    });
  });

  it.each([
    ['a low cluster', range(36, 45)],
    ['a high cluster', range(84, 93)],
    ['a wide chord', [48, 52, 55, 60, 64, 67, 72, 76, 79, 84]],
  ])('does not clip under ten loud notes in %s', async (_, pitches) => {
    const samples = await renderSound(1.5, player => {
      pitches.forEach(pitch => player.startTone(toneOf(soundId, pitch)));
    });

    expect(peak(samples)).toBeGreaterThan(0.3);
    expect(peak(samples)).toBeLessThan(CLEAN_LEVEL);
  });
});

describe('the four sounds', () => {
  const lateShare = samples =>
    rms(between(samples, 2.5)) / rms(between(samples, 0, 0.5));

  it.each(['piano', 'ePiano'])('let a held %s note die away', async soundId => {
    expect(lateShare(await renderHeld(soundId, 60, 100, 3))).toBeLessThan(0.3);
  });

  it.each(['synthLead', 'pad'])('keep a held %s note going', async soundId => {
    expect(lateShare(await renderHeld(soundId, 60, 100, 3))).toBeGreaterThan(
      0.7,
    );
  });

  it('give the piano a stronger octave than the electric piano', async () => {
    const octaveShare = samples =>
      strengthAt(samples, 880) / strengthAt(samples, 440);

    expect(octaveShare(await renderHeld('piano', 69))).toBeGreaterThan(
      2 * octaveShare(await renderHeld('ePiano', 69)),
    );
  });

  it('mellow the piano towards the treble, as a real one does', async () => {
    const middle = brightness(await renderHeld('piano', 57)) / 220;
    const treble = brightness(await renderHeld('piano', 93)) / 1760;

    expect(treble).toBeLessThan(0.75 * middle);
  });

  it('make the pad swell where the lead speaks at once', async () => {
    const earlyShare = samples =>
      peak(between(samples, 0, 0.03)) / peak(samples);

    expect(earlyShare(await renderHeld('pad', 60))).toBeLessThan(0.3);
    expect(earlyShare(await renderHeld('synthLead', 60))).toBeGreaterThan(0.9);
  });
});
