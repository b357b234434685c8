import { stackChord, triadOf } from '../../src/music/chords';

describe('a chord', () => {
  it('stacks every other note of the scale', () => {
    expect(stackChord(60, 'major', 4)).toEqual([67, 71, 74]);
  });

  it('stacks from the degrees that a short scale has', () => {
    expect(stackChord(60, 'minorPentatonic', 0)).toEqual([60, 65, 70]);
  });

  it.each([
    [[60, 64, 67], 'major'],
    [[57, 60, 64], 'minor'],
    [[59, 62, 65], 'diminished'],
    [[60, 64, 68], 'augmented'],
  ])('of %j is %s', (pitches, quality) => {
    expect(triadOf(pitches).quality).toBe(quality);
  });

  it('of stacked fourths is no common triad', () => {
    expect(triadOf([60, 65, 70])).toBeUndefined();
  });
});
