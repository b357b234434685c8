import type { Idea } from '../src/ideas/idea';
import { toRecord } from '../src/ideas/record';

/** What storage holds once these ideas are saved. Hand it to `fakeStorage`. */
export function storedRecords(ideas: Idea[]): Record<string, string> {
  const entries: Record<string, string> = {};
  for (const idea of ideas) {
    entries[`idea:${idea.id}`] = toRecord(idea);
    if (idea.isSketch) entries[`sketch:${idea.id}`] = '';
  }
  return entries;
}
