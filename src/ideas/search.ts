import type { Idea } from './idea';
import { tidyText, withoutAccents } from './title';

/** Folding is most of a search's work, so each idea's title is folded once. */
const foldedTitles = new WeakMap<Idea, string>();

/** Drops case, accents, and the quotation marks that keyboards type differently. */
function fold(text: string): string {
  return withoutAccents(text.toLowerCase()).replace(/['‘’"“”]/g, '');
}

function foldedTitle(idea: Idea): string {
  const folded = foldedTitles.get(idea) ?? fold(idea.title);
  foldedTitles.set(idea, folded);
  return folded;
}

/** The filed ideas, newest first. */
export function libraryIdeas(byId: Record<string, Idea>): Idea[] {
  return Object.values(byId)
    .filter(idea => !idea.isSketch)
    .sort((a, b) => b.createdAt - a.createdAt);
}

/** The ideas whose title holds every word typed, in any order. */
export function searchIdeas(ideas: Idea[], typed: string): Idea[] {
  const query = tidyText(fold(typed));
  if (query === '') return ideas;

  const words = query.split(' ');
  return ideas.filter(idea => {
    const title = foldedTitle(idea);
    return words.every(word => title.includes(word));
  });
}
