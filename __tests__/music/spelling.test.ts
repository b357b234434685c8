import { range } from '../../src/music/numbers';
import { SCALES } from '../../src/music/scales';
import { keySignature, spell } from '../../src/music/spelling';

function scaleNames(keyRoot, scaleId) {
  return SCALES[scaleId].intervals
    .map(interval => spell(keyRoot + interval, { keyRoot, scaleId }))
    .map(({ letter, accidental }) => letter + accidental)
    .join(' ');
}

it.each([
  [5, 'major', 'F G A B♭ C D E'],
  [1, 'major', 'D♭ E♭ F G♭ A♭ B♭ C'],
  [6, 'major', 'F♯ G♯ A♯ B C♯ D♯ E♯'],
  [1, 'minor', 'C♯ D♯ E F♯ G♯ A B'],
  [2, 'harmonicMinor', 'D E F G A B♭ C♯'],
  [0, 'lydian', 'C D E F♯ G A B'],
  [0, 'locrian', 'C D♭ E♭ F G♭ A♭ B♭'],
  [9, 'blues', 'A C D E♭ E G'],
])('spells root %i %s as %s', (keyRoot, scaleId, names) => {
  expect(scaleNames(keyRoot, scaleId)).toBe(names);
});

it('writes a plain name where the degree would need a double sharp', () => {
  expect(scaleNames(8, 'harmonicMinor')).toBe('G♯ A♯ B C♯ D♯ E G');
});

it('gives each major key its signature', () => {
  const signatures = range(0, 11).map(keyRoot =>
    keySignature({ keyRoot, scaleId: 'major' }),
  );

  expect(signatures).toEqual([0, -5, 2, -3, 4, -1, 6, 1, -4, 3, -2, 5]);
});

it('calls MIDI 60 C4', () => {
  expect(spell(60)).toEqual({ letter: 'C', accidental: '', octave: 4 });
});

it('keeps B♯ in the octave of its letter', () => {
  expect(spell(60, { keyRoot: 1, scaleId: 'harmonicMinor' })).toEqual({
    letter: 'B',
    accidental: '♯',
    octave: 3,
  });
});

it('uses sharps when there is no key', () => {
  expect(spell(70)).toMatchObject({ letter: 'A', accidental: '♯' });
});
