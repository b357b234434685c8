import { randomUUID } from 'node:crypto';
import { fakeBilling } from '../dev/billing.fake';
import { createIdeas } from '../src/ideas/ideas';
import { libraryIdeas } from '../src/ideas/search';
import { createPro } from '../src/pro/pro';
import type { Storage } from '../src/services/storage';

/** Waits for every promise that needs no timer. */
export function settle() {
  return new Promise(resolve => setImmediate(resolve));
}

/** Starts Pro and the ideas as the app does. Call it again to restart. */
export async function launchIdeas(
  storage: Storage,
  { owned = false, withLibrary = true } = {},
) {
  const notices: string[] = [];
  const billing = fakeBilling('success', { owned });
  const pro = createPro({ billing, storage, notify: () => {} });
  await pro.load();
  await pro.refresh();
  const ideas = createIdeas({
    storage,
    pro,
    newId: randomUUID,
    notify: notice => notices.push(notice),
  });
  await ideas.loadSketch();
  if (withLibrary) await ideas.loadLibrary();
  await settle();

  const current = ideas.state.getState;
  const libraryIds = () => libraryIdeas(current().byId).map(idea => idea.id);
  return { billing, pro, ideas, notices, current, libraryIds };
}
