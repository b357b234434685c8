import { MAX_TITLE_LENGTH } from './idea';

export type TitleProblem = 'empty' | 'tooLong';

/** Composes accents and leaves single spaces between words. */
export function tidyText(typed: string): string {
  return typed.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** withoutAccents('Canción') is 'Cancion'. */
export function withoutAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** Counted in code points, so 🎸 is one character. */
function titleLength(title: string): number {
  return [...title].length;
}

export function checkTitle(
  typed: string,
): { title: string } | { problem: TitleProblem } {
  const title = tidyText(typed);
  if (title === '') return { problem: 'empty' };
  if (titleLength(title) > MAX_TITLE_LENGTH) return { problem: 'tooLong' };
  return { title };
}

/** "Riff" gives "Riff (2)", or the first higher number that is free. */
export function titleForCopy(title: string, taken: Set<string>): string {
  const characters = [...title.replace(/ \(\d{1,2}\)$/, '')];
  for (let number = 2; ; number++) {
    const suffix = ` (${number})`;
    const stem = characters.slice(0, MAX_TITLE_LENGTH - suffix.length);
    const candidate = stem.join('').trimEnd() + suffix;
    if (!taken.has(candidate)) return candidate;
  }
}
