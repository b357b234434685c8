import { range } from '../../src/music/numbers';
import { C_MAJOR, isInScale, SCALE_IDS } from '../../src/music/scales';
import { PAD_COUNT, padDegree, padPitches } from '../../src/play/pads';

const inA = scaleId => ({ keyRoot: 9, scaleId });

describe('the pads', () => {
  it('climb the scale from the tonic at or above C3', () => {
    const pitches = range(1, 8).flatMap(pad =>
      padPitches(pad, inA('minor'), false),
    );

    expect(pitches).toEqual([57, 59, 60, 62, 64, 65, 67, 69]);
  });

  it('repeat their chords an octave up after the seventh', () => {
    expect(padPitches(8, C_MAJOR, true)).toEqual([60, 64, 67]);
  });

  it.each(SCALE_IDS)('play only notes of the %s scale', scaleId => {
    const pitches = range(1, PAD_COUNT).flatMap(pad =>
      padPitches(pad, inA(scaleId), true),
    );

    expect(pitches.filter(pitch => !isInScale(pitch, inA(scaleId)))).toEqual(
      [],
    );
  });

  it.each([
    ['major', 'I ii iii IV V vi vii° I'],
    ['minor', 'i ii° III iv v VI VII i'],
    ['harmonicMinor', 'i ii° III+ iv V VI vii° i'],
    ['blues', '1 2 3 4 5 6 1 2'],
  ])('number the chords of the %s scale %s', (scaleId, degrees) => {
    expect(
      range(1, 8)
        .map(pad => padDegree(pad, inA(scaleId), true))
        .join(' '),
    ).toBe(degrees);
  });
});
