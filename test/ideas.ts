import { sketchFromMelody, type Idea } from '../src/ideas/idea';

type NoteRow = [pitch: number, startBeat: number, lengthBeats?: number];

/** A sketch in C major at 120 BPM. Its notes get the ids '1', '2', … */
export function ideaWith(rows: NoteRow[], changes: Partial<Idea> = {}): Idea {
  const notes = rows.map(([pitch, startBeat, lengthBeats = 1]) => ({
    pitch,
    startBeat,
    lengthBeats,
    velocity: 100,
  }));
  const sketch = sketchFromMelody(
    {
      keyRoot: 0,
      scaleId: 'major',
      bpm: 120,
      timeSig: changes.timeSig ?? '4/4',
      notes,
      sungCurve: [],
      detectedConfidence: 1,
    },
    {
      id: changes.id ?? 'idea-1',
      title: 'Morning tune',
      createdAt: Date.UTC(2027, 0, 2),
      soundId: 'piano',
    },
  );
  return { ...sketch, ...changes };
}
