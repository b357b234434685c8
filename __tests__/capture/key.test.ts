import { nextBestKeys, rankKeys, suggestMode } from '../../src/capture/key';

const tune = pitches => pitches.map(pitch => ({ pitch, lengthBeats: 1 }));
const D_MINOR = { keyRoot: 2, scaleId: 'minor' };

it.each([
  [
    'G major',
    [67, 67, 74, 74, 76, 76, 74, 72, 72, 71, 71, 69, 69, 67],
    7,
    'major',
  ],
  ['A minor', [57, 59, 60, 62, 64, 60, 59, 57], 9, 'minor'],
  [
    'E minor with a raised seventh',
    [64, 67, 71, 69, 67, 66, 63, 64],
    4,
    'minor',
  ],
  [
    'F major from its fifth',
    [60, 60, 62, 60, 65, 64, 60, 60, 72, 69, 65, 70, 69, 65, 67, 65],
    5,
    'major',
  ],
])('ranks %s first for a tune in it', (_, pitches, keyRoot, scaleId) => {
  expect(rankKeys(tune(pitches))[0]).toEqual({ keyRoot, scaleId });
});

it('ranks all twelve keys of each scale asked for', () => {
  const keys = rankKeys(tune([62, 65, 69]), ['dorian']);

  expect(keys.map(key => key.scaleId)).toEqual(Array(12).fill('dorian'));
});

it('ranks C major first when there are no notes', () => {
  expect(rankKeys([])[0]).toEqual({ keyRoot: 0, scaleId: 'major' });
});

it('suggests Dorian for a minor tune with a raised sixth', () => {
  expect(suggestMode(tune([62, 65, 69, 71, 72, 62]), D_MINOR)).toEqual({
    keyRoot: 2,
    scaleId: 'dorian',
  });
});

it('suggests no mode when the key holds every note', () => {
  expect(suggestMode(tune([62, 64, 65, 69]), D_MINOR)).toBeNull();
});

it('suggests first the other keys that hold every note', () => {
  const notes = [57, 60, 62, 64, 62, 60, 59, 57].map(pitch => ({
    pitch,
    lengthBeats: 1,
  }));

  const firstThree = nextBestKeys(notes, {
    keyRoot: 9,
    scaleId: 'minor',
  }).slice(0, 3);

  expect(new Set(firstThree)).toEqual(
    new Set([
      { keyRoot: 0, scaleId: 'major' },
      { keyRoot: 7, scaleId: 'major' },
      { keyRoot: 4, scaleId: 'minor' },
    ]),
  );
});
