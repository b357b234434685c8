import { endBeat, type Idea, type Note } from '../ideas/idea';
import { tidyText, withoutAccents } from '../ideas/title';
import { barLineAfter, METRES, type TimeSig } from '../music/beats';
import type { ScaleId } from '../music/scales';
import { keySignature } from '../music/spelling';
import { NOTE_OFF, NOTE_ON, RELEASE_VELOCITY, statusByte } from './messages';
import {
  asciiBytes,
  bigEndian,
  createTrackWriter,
  TICKS_PER_BEAT,
  type TrackWriter,
} from './trackWriter';

const TRACK_NAME = 0x03;
const END_OF_TRACK = 0x2f;
const TEMPO = 0x51;
const TIME_SIGNATURE = 0x58;
const KEY_SIGNATURE = 0x59;

const MICROSECONDS_PER_MINUTE = 60_000_000;
const CLOCKS_PER_BEAT = 24;
const THIRTY_SECONDS_PER_BEAT = 8;
const MAJOR = 0;
const MINOR = 1;

/** A file knows only major and minor. A mode's signature would name another tonic. */
const FILE_MODES: Partial<Record<ScaleId, number>> = {
  major: MAJOR,
  majorPentatonic: MAJOR,
  minor: MINOR,
  harmonicMinor: MINOR,
  melodicMinor: MINOR,
  minorPentatonic: MINOR,
  blues: MINOR,
};

const ASCII_SIGNS: Record<string, string> = { '’': "'", '♭': 'b', '♯': '#' };

/** A key going down or coming up. */
interface NoteEdge {
  tick: number;
  status: number;
  pitch: number;
  velocity: number;
}

function toTick(beat: number): number {
  return Math.round(beat * TICKS_PER_BEAT);
}

/** A track name has no declared encoding, so only ASCII reads the same everywhere. */
function asciiName(title: string): string {
  return tidyText(
    withoutAccents(title).replace(/[^ -~]/g, sign => ASCII_SIGNS[sign] ?? ' '),
  );
}

function timeSignatureBytes(timeSig: TimeSig): number[] {
  const [numerator, denominator] = timeSig.split('/').map(Number);
  return [
    numerator,
    Math.log2(denominator),
    METRES[timeSig].pulseBeats * CLOCKS_PER_BEAT,
    THIRTY_SECONDS_PER_BEAT,
  ];
}

function addMetadata(track: TrackWriter, idea: Idea) {
  const name = asciiName(idea.title);
  const beatMicroseconds = Math.round(MICROSECONDS_PER_MINUTE / idea.bpm);
  const mode = FILE_MODES[idea.scaleId];

  if (name) track.addMeta(0, TRACK_NAME, asciiBytes(name));
  track.addMeta(0, TEMPO, bigEndian(beatMicroseconds, 3));
  track.addMeta(0, TIME_SIGNATURE, timeSignatureBytes(idea.timeSig));
  if (mode !== undefined) {
    track.addMeta(0, KEY_SIGNATURE, [keySignature(idea) & 0xff, mode]);
  }
}

function edgesInOrder(notes: Note[]): NoteEdge[] {
  const edges: NoteEdge[] = [];
  const lastStartByPitch: number[] = [];
  const lastOffByPitch: (NoteEdge | undefined)[] = [];

  notes.forEach(note => {
    const { pitch, velocity } = note;
    const on = {
      tick: toTick(note.startBeat),
      status: NOTE_ON,
      pitch,
      velocity,
    };
    const off = {
      tick: toTick(endBeat(note)),
      status: NOTE_OFF,
      pitch,
      velocity: RELEASE_VELOCITY,
    };
    // DAWs pair overlapping notes of one pitch in different ways.
    if (lastStartByPitch[pitch] === on.tick) return;
    const earlierOff = lastOffByPitch[pitch];
    if (earlierOff && earlierOff.tick > on.tick) earlierOff.tick = on.tick;

    lastStartByPitch[pitch] = on.tick;
    lastOffByPitch[pitch] = off;
    edges.push(on, off);
  });
  // At one tick the note-offs, whose status is lower, go first.
  return edges.sort((a, b) => a.tick - b.tick || a.status - b.status);
}

/** `channel` is 1 to 16. The track ends on a bar line, so that it loops in time. */
export function midiFileBytes(idea: Idea, channel: number): Uint8Array {
  const track = createTrackWriter();
  const edges = edgesInOrder(idea.notes);
  const lastBeat = (edges.at(-1)?.tick ?? 0) / TICKS_PER_BEAT;
  const endTick = toTick(barLineAfter(lastBeat, idea.timeSig));

  addMetadata(track, idea);
  edges.forEach(({ tick, status, pitch, velocity }) => {
    track.addNote(tick, statusByte(status, channel), pitch, velocity);
  });
  track.addMeta(endTick, END_OF_TRACK, []);
  return track.fileBytes();
}
