import { searchIdeas } from '../../src/ideas/search';
import { ideaWith } from '../../test/ideas';

const TITLES = [
  'Canción de cuna',
  'Man\u0303ana',
  'Don’t stop 🎸',
  'Intro (1/2) {{x}}',
  'Bus stop chorus',
];

function search(typed) {
  const ideas = TITLES.map(title => ideaWith([], { title }));
  return searchIdeas(ideas, typed).map(idea => idea.title);
}

describe('searching the Library', () => {
  it.each([
    ['CANCION', TITLES[0]],
    ['cancio\u0301n', TITLES[0]],
    ['mañana', TITLES[1]],
    ["don't", TITLES[2]],
    ['dont', TITLES[2]],
    ['🎸', TITLES[2]],
    ['(1/2', TITLES[3]],
    ['{{x}}', TITLES[3]],
    ['  bus   stop ', TITLES[4]],
    ['chórus bus', TITLES[4]],
  ])('for %j finds %j', (typed, title) => {
    expect(search(typed)).toEqual([title]);
  });

  it('shows everything for a blank search', () => {
    expect(search('  ')).toEqual(TITLES);
  });

  it('reads pattern characters as plain text', () => {
    expect(search('.*')).toEqual([]);
  });
});
