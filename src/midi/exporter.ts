import type { Idea } from '../ideas/idea';
import type { Pro } from '../pro/pro';
import type { ShareSheet } from '../services/shareSheet';
import type { Settings } from '../settings/settings';
import { midiFileName } from './fileName';
import { midiFileBytes } from './midiFile';

export type ExportOutcome =
  'shared' | 'dismissed' | 'locked' | 'empty' | 'failed';

interface Needs {
  shareSheet: ShareSheet;
  pro: Pro;
  settings: Settings;
}

export function createExporter({ shareSheet, pro, settings }: Needs) {
  return {
    async exportIdea(idea: Idea): Promise<ExportOutcome> {
      if (!pro.allows('export')) return 'locked';
      if (idea.notes.length === 0) return 'empty';

      const bytes = midiFileBytes(idea, settings.state.getState().midiChannel);
      try {
        return await shareSheet.shareMidiFile(midiFileName(idea.title), bytes);
      } catch {
        return 'failed';
      }
    },
  };
}
