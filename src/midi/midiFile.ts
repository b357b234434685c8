/** Writes a Type 0 file as Standard MIDI-File Format 1.1 describes it. */
import { durationOf, endBeat, type Idea, type Note } from '../ideas/idea';
import { tidyText, withoutAccents } from '../ideas/title';
import { METRES, type TimeSig } from '../music/beats';
import type { Key, ScaleId } from '../music/scales';
import { keySignature } from '../music/spelling';

export const TICKS_PER_BEAT = 480;

const NOTE_OFF = 0x80;
const NOTE_ON = 0x90;
const RELEASE_VELOCITY = 64;
const META = 0xff;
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

interface TrackEvent {
  tick: number;
  bytes: number[];
}

function toTick(beat: number): number {
  return Math.round(beat * TICKS_PER_BEAT);
}

function asciiBytes(text: string): number[] {
  return [...text].map(character => character.charCodeAt(0));
}

/** bigEndian(480, 2) is [0x01, 0xe0]. */
function bigEndian(value: number, length: number): number[] {
  return Array.from(
    { length },
    (_, index) => (value >> (8 * (length - 1 - index))) & 0xff,
  );
}

/** Seven bits a byte, the top bit set on all but the last: 480 is [0x83, 0x60]. */
function variableLength(value: number): number[] {
  const bytes = [value & 0x7f];
  for (let rest = value >> 7; rest > 0; rest >>= 7) {
    bytes.unshift((rest & 0x7f) | 0x80);
  }
  return bytes;
}

function metaEvent(type: number, data: number[], tick = 0): TrackEvent {
  return { tick, bytes: [META, type, ...variableLength(data.length), ...data] };
}

/** A track name has no declared encoding, so only ASCII reads the same everywhere. */
function nameEvents(title: string): TrackEvent[] {
  const name = tidyText(
    withoutAccents(title).replace(/[^ -~]/g, sign => ASCII_SIGNS[sign] ?? ' '),
  );
  return name ? [metaEvent(TRACK_NAME, asciiBytes(name))] : [];
}

function tempoEvent(bpm: number): TrackEvent {
  const beatMicroseconds = Math.round(MICROSECONDS_PER_MINUTE / bpm);
  return metaEvent(TEMPO, bigEndian(beatMicroseconds, 3));
}

function timeSignatureEvent(timeSig: TimeSig): TrackEvent {
  const [numerator, denominator] = timeSig.split('/').map(Number);
  return metaEvent(TIME_SIGNATURE, [
    numerator,
    Math.log2(denominator),
    METRES[timeSig].pulseBeats * CLOCKS_PER_BEAT,
    THIRTY_SECONDS_PER_BEAT,
  ]);
}

function keyEvents(key: Key): TrackEvent[] {
  const mode = FILE_MODES[key.scaleId];
  if (mode === undefined) return [];
  return [metaEvent(KEY_SIGNATURE, [keySignature(key) & 0xff, mode])];
}

function noteEvents(notes: Note[], channel: number): TrackEvent[] {
  const ons: TrackEvent[] = [];
  const offs: TrackEvent[] = [];
  // Going backwards, each note is cut short where its pitch is struck again.
  const nextStartByPitch: number[] = [];
  for (const note of [...notes].reverse()) {
    const { pitch, velocity } = note;
    const start = toTick(note.startBeat);
    const nextStart = nextStartByPitch[pitch] ?? Infinity;
    const end = Math.min(toTick(endBeat(note)), nextStart);
    if (end === start) continue;
    nextStartByPitch[pitch] = start;
    ons.push({ tick: start, bytes: [NOTE_ON + channel - 1, pitch, velocity] });
    offs.push({
      tick: end,
      bytes: [NOTE_OFF + channel - 1, pitch, RELEASE_VELOCITY],
    });
  }
  // At one tick a note-off, having the lower status byte, goes first.
  return [...offs, ...ons.reverse()].sort(
    (a, b) => a.tick - b.tick || a.bytes[0] - b.bytes[0],
  );
}

function trackBytes(events: TrackEvent[]): number[] {
  const track: number[] = [];
  let lastTick = 0;
  for (const { tick, bytes } of events) {
    track.push(...variableLength(tick - lastTick), ...bytes);
    lastTick = tick;
  }
  return track;
}

function chunk(type: string, body: number[]): number[] {
  return asciiBytes(type).concat(bigEndian(body.length, 4), body);
}

/** `channel` is 1 to 16. The track ends on a bar line, so that it loops in time. */
export function midiFileBytes(idea: Idea, channel: number): Uint8Array {
  const format = 0;
  const trackCount = 1;
  const header = [format, trackCount, TICKS_PER_BEAT].flatMap(value =>
    bigEndian(value, 2),
  );
  const track = trackBytes([
    ...nameEvents(idea.title),
    tempoEvent(idea.bpm),
    timeSignatureEvent(idea.timeSig),
    ...keyEvents(idea),
    ...noteEvents(idea.notes, channel),
    metaEvent(END_OF_TRACK, [], toTick(durationOf(idea.notes, idea.timeSig))),
  ]);
  return new Uint8Array(chunk('MThd', header).concat(chunk('MTrk', track)));
}
