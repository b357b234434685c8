import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { MAX_BPM, MIN_BPM, TIME_SIGS } from '../music/beats';
import { CONCERT_A4_HZ, MAX_A4_HZ, MIN_A4_HZ } from '../music/pitches';
import { SCALE_IDS } from '../music/scales';
import { SOUND_IDS } from '../music/sounds';
import type { Storage } from '../services/storage';
import { storedRow } from '../storage/storedRow';

export const LANGUAGE_CHOICES = ['system', 'en', 'es'] as const;
export const MIDI_CHANNEL_COUNT = 16;

/** Each `catch` is the default, so one bad value costs only itself. */
const valuesSchema = z.object({
  language: z.enum(LANGUAGE_CHOICES).catch('system'),
  defaultSoundId: z.enum(SOUND_IDS).catch('piano'),
  a4Hz: z.int().min(MIN_A4_HZ).max(MAX_A4_HZ).catch(CONCERT_A4_HZ),
  countIn: z.boolean().catch(false),
  midiChannel: z.int().min(1).max(MIDI_CHANNEL_COUNT).catch(1),
  muteWhileConnected: z.boolean().catch(false),
  lastKeyRoot: z.int().min(0).max(11).catch(0),
  lastScaleId: z.enum(SCALE_IDS).catch('major'),
  metronomeBpm: z.int().min(MIN_BPM).max(MAX_BPM).catch(120),
  metronomeTimeSig: z.enum(TIME_SIGS).catch('4/4'),
});

const rowSchema = z.object({ version: z.literal(1), values: valuesSchema });

export type SettingsValues = z.infer<typeof valuesSchema>;
export type SettingsNotice = 'loadFailed' | 'saveFailed';
export type Settings = ReturnType<typeof createSettings>;

interface Needs {
  storage: Storage;
  notify: (notice: SettingsNotice) => void;
}

export function createSettings({ storage, notify }: Needs) {
  const state = createStore<SettingsValues>(() => valuesSchema.parse({}));
  const stored = storedRow(storage, 'settings', rowSchema);
  const changedSinceLaunch: Partial<SettingsValues> = {};
  let readFailed = false;

  async function read() {
    const reading = await stored.read();
    readFailed = reading.status === 'unreadable';
    if (reading.status === 'read')
      state.setState({ ...reading.row.values, ...changedSinceLaunch });
  }

  async function save() {
    // The defaults must not replace settings that only failed to load.
    if (readFailed) await read();
    await stored.write({ version: 1, values: state.getState() });
  }

  return {
    state,

    async load(): Promise<void> {
      await read();
      if (readFailed) notify('loadFailed');
    },

    change(changes: Partial<SettingsValues>): void {
      Object.assign(changedSinceLaunch, changes);
      state.setState(changes);
      save().catch(() => notify('saveFailed'));
    },
  };
}
