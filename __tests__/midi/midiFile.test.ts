import { MAX_NOTES } from '../../src/ideas/idea';
import { midiFileBytes } from '../../src/midi/midiFile';
import { range } from '../../src/music/numbers';
import { ideaWith } from '../../test/ideas';
import { readMidiFile } from '../../test/readMidiFile';

function exported(rows, changes?) {
  return readMidiFile(midiFileBytes(ideaWith(rows, changes), 1));
}

function hexOf(changes) {
  return [...midiFileBytes(ideaWith([[60, 0]], changes), 1)]
    .map(byte => byte.toString(16).padStart(2, '0').toUpperCase())
    .join(' ');
}

describe('a .mid file’s notes', () => {
  it('are in one Type 0 track at 480 PPQ', () => {
    const { header } = exported([[60, 0]]);
    expect(header).toEqual({ format: 0, numTracks: 1, ticksPerBeat: 480 });
  });

  it('start on their ticks, however far apart', () => {
    const { notes } = exported([0, 0.25, 1, 40].map(beat => [60, beat, 0.25]));
    expect(notes.map(note => note.startTick)).toEqual([0, 120, 480, 19200]);
  });

  it('are followed by an end-of-track on the next bar line', () => {
    const { events } = exported([[60, 40, 0.25]]);
    expect(events.at(-1)).toMatchObject({ type: 'endOfTrack', tick: 44 * 480 });
  });

  it('end before the same pitch is struck again', () => {
    const { events } = exported([0, 1].map(beat => [60, beat, 2]));

    expect(events.filter(event => !event.meta)).toMatchObject([
      { type: 'noteOn', tick: 0 },
      { type: 'noteOff', tick: 480 },
      { type: 'noteOn', tick: 480 },
      { type: 'noteOff', tick: 1440 },
    ]);
  });

  it('are merged when two of one pitch start together', () => {
    const { notes } = exported([2, 1].map(length => [60, 0, length]));
    expect(notes).toMatchObject([{ startTick: 0, endTick: 960 }]);
  });

  it('are all there in the largest idea', () => {
    const rows = range(1, MAX_NOTES).map(step => [step % 128, step / 2]);
    expect(exported(rows).notes).toHaveLength(MAX_NOTES);
  });
});

describe('a .mid file’s metadata', () => {
  it.each([
    ['C minor', 0, 'minor', 'FF 59 02 FD 01'],
    ['A minor', 9, 'minor', 'FF 59 02 00 01'],
    ['D♭ major', 1, 'major', 'FF 59 02 FB 00'],
    ['F♯ major', 6, 'major', 'FF 59 02 06 00'],
    ['E harmonic minor', 4, 'harmonicMinor', 'FF 59 02 01 01'],
    ['G major pentatonic', 7, 'majorPentatonic', 'FF 59 02 01 00'],
  ])('gives the signature of %s', (_, keyRoot, scaleId, bytes) => {
    expect(hexOf({ keyRoot, scaleId })).toContain(bytes);
  });

  it('gives no signature for a mode, which would name another tonic', () => {
    const { find } = exported([[62, 0]], { keyRoot: 2, scaleId: 'dorian' });
    expect(find('keySignature')).toBeUndefined();
  });

  it.each([
    ['2/4', 'FF 58 04 02 02 18 08'],
    ['3/4', 'FF 58 04 03 02 18 08'],
    ['4/4', 'FF 58 04 04 02 18 08'],
    ['6/8', 'FF 58 04 06 03 24 08'],
  ])('gives the metre %s', (timeSig, bytes) => {
    expect(hexOf({ timeSig })).toContain(bytes);
  });

  it('counts quarter notes in 6/8, so a bar at 90 BPM lasts 2 s', () => {
    const { find } = exported([[60, 0]], { timeSig: '6/8', bpm: 90 });

    expect(find('setTempo').microsecondsPerBeat).toBe(666_667);
    expect(find('endOfTrack').tick).toBe(1440);
  });

  it.each([
    ['¿Canción 🎸 nueva?', 'Cancion nueva?'],
    ['Don’t stop in B♭', "Don't stop in Bb"],
    ['🎸', undefined],
  ])('names the track for %j in ASCII', (title, name) => {
    expect(exported([[60, 0]], { title }).find('trackName')?.text).toBe(name);
  });
});
