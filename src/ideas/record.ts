/** How one idea is stored. docs/storage.md describes the format. */
import { z } from 'zod';
import { MAX_BPM, MIN_BPM, TIME_SIGS } from '../music/beats';
import { isMidiPitch, MAX_VELOCITY, MIN_VELOCITY } from '../music/pitches';
import { SCALE_IDS } from '../music/scales';
import { SOUND_IDS } from '../music/sounds';
import {
  MIN_NOTE_BEATS,
  type CurveStroke,
  type Idea,
  type NoteEvent,
} from './idea';

type NoteRow = [
  id: string,
  pitch: number,
  startBeat: number,
  lengthBeats: number,
  velocity: number,
];

// A Library holds notes and curve points by the hundred thousand. Without a
// JIT, a schema for each one makes loading several times slower than these do.
function isPlayable(note: NoteEvent): boolean {
  const { id, pitch, startBeat, lengthBeats, velocity } = note;
  return (
    typeof id === 'string' &&
    Number.isInteger(pitch) &&
    isMidiPitch(pitch) &&
    Number.isFinite(startBeat) &&
    startBeat >= 0 &&
    Number.isFinite(lengthBeats) &&
    lengthBeats >= MIN_NOTE_BEATS &&
    Number.isInteger(velocity) &&
    velocity >= MIN_VELOCITY &&
    velocity <= MAX_VELOCITY
  );
}

function isCurvePoint(point: unknown): boolean {
  return (
    Array.isArray(point) &&
    typeof point[0] === 'number' &&
    typeof point[1] === 'number'
  );
}

function listOf<List>(isItem: (item: unknown) => boolean) {
  return z.custom<List>(list => Array.isArray(list) && list.every(isItem));
}

const recordSchema = z.object({
  version: z.literal(1),
  idea: z.object({
    id: z.string(),
    title: z.string(),
    createdAt: z.int(),
    updatedAt: z.int(),
    isSketch: z.boolean(),
    keyRoot: z.int().min(0).max(11),
    scaleId: z.enum(SCALE_IDS),
    bpm: z.number().min(MIN_BPM).max(MAX_BPM),
    timeSig: z.enum(TIME_SIGS),
    soundId: z.enum(SOUND_IDS),
    durationBeats: z.number().positive(),
    detectedConfidence: z.number(),
    notes: listOf<NoteRow[]>(Array.isArray),
    sungCurve: z.array(listOf<CurveStroke>(isCurvePoint)),
  }),
});

export function toRecord(idea: Idea): string {
  const notes = idea.notes.map((note): NoteRow => {
    const { id, pitch, startBeat, lengthBeats, velocity } = note;
    return [id, pitch, startBeat, lengthBeats, velocity];
  });
  const record: z.infer<typeof recordSchema> = {
    version: 1,
    idea: { ...idea, notes },
  };
  return JSON.stringify(record);
}

/** Null when the record is damaged or comes from a newer version. */
export function fromRecord(text: string): Idea | null {
  try {
    const { idea } = recordSchema.parse(JSON.parse(text));
    const notes = idea.notes.map(row => ({
      id: row[0],
      ideaId: idea.id,
      pitch: row[1],
      startBeat: row[2],
      lengthBeats: row[3],
      velocity: row[4],
    }));
    return notes.every(isPlayable) ? { ...idea, notes } : null;
  } catch {
    return null;
  }
}
