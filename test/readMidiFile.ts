import { parseMidi } from 'midi-file';

/** Reads a .mid file with an independent parser, pairing notes as a DAW does. */
export function readMidiFile(bytes: Uint8Array) {
  const { header, tracks } = parseMidi(bytes);
  let tick = 0;
  const events = tracks[0].map(event => {
    tick += event.deltaTime;
    return { ...event, tick };
  });

  const notes = [];
  const sounding = new Map();
  for (const event of events) {
    if (event.type === 'noteOn') {
      const { noteNumber: pitch, velocity, tick: startTick } = event;
      const note = { pitch, velocity, startTick, channel: event.channel + 1 };
      notes.push(note);
      sounding.set(pitch, note);
    } else if (event.type === 'noteOff') {
      sounding.get(event.noteNumber).endTick = event.tick;
      sounding.delete(event.noteNumber);
    }
  }

  const find = (type: string) => events.find(event => event.type === type);
  const bpm = 60_000_000 / find('setTempo').microsecondsPerBeat;
  return { header, events, notes, bpm, find };
}
