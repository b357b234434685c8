import { checkTitle, titleForCopy } from '../../src/ideas/title';

describe('a typed title', () => {
  it.each([
    ['  Night \u00a0 walk\n', 'Night walk'],
    ['Cancio\u0301n', 'Canción'],
    ['👩‍🎤 {{title}} $t(x) <b>', '👩‍🎤 {{title}} $t(x) <b>'],
    ['../AC/DC?', '../AC/DC?'],
  ])('%j is kept as %j', (typed, title) => {
    expect(checkTitle(typed)).toEqual({ title });
  });

  it.each(['a', 'e\u0301', '🎸'])('may be 60 times %s', character => {
    expect(checkTitle(` ${character.repeat(60)} `)).toHaveProperty('title');
  });

  it('is too long at 61 characters', () => {
    expect(checkTitle('a'.repeat(61))).toEqual({ problem: 'tooLong' });
  });

  it.each(['', ' \t\n'])('%j is empty', typed => {
    expect(checkTitle(typed)).toEqual({ problem: 'empty' });
  });
});

describe('the title of a copy', () => {
  it.each([
    ['Riff', [], 'Riff (2)'],
    ['Riff', ['Riff (2)'], 'Riff (3)'],
    ['Riff (2)', [], 'Riff (3)'],
    ['Summer (1999)', [], 'Summer (1999) (2)'],
  ])('of %j beside %j is %j', (title, others, expected) => {
    expect(titleForCopy(title, new Set([title, ...others]))).toBe(expected);
  });

  it('fits the limit without splitting a character', () => {
    const title = titleForCopy('🎸'.repeat(60), new Set());
    expect(title).toBe(`${'🎸'.repeat(56)} (2)`);
  });
});
