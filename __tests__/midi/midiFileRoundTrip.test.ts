import fc from 'fast-check';
import { endBeat, MIN_NOTE_BEATS } from '../../src/ideas/idea';
import { midiFileBytes } from '../../src/midi/midiFile';
import { TIME_SIGS } from '../../src/music/beats';
import { SCALE_IDS } from '../../src/music/scales';
import { ideaWith } from '../../test/ideas';
import { readMidiFile } from '../../test/readMidiFile';

const between = (min, max) => fc.integer({ min, max });
const beats = (min, max) => between(min, max).map(n => n * MIN_NOTE_BEATS);

// Half of the choices are crowded, so that notes touch and share ticks.
const anyNote = fc.record({
  pitch: fc.oneof(between(0, 127), between(60, 62)),
  startBeat: fc.oneof(beats(0, 16_000), beats(0, 16)),
  lengthBeats: fc.oneof(beats(1, 384), beats(1, 4)),
  velocity: between(1, 127),
});

function withoutOverlaps(notes) {
  const endByPitch = [];
  return [...notes]
    .sort((a, b) => a.startBeat - b.startBeat)
    .filter(note => {
      if (note.startBeat < endByPitch[note.pitch]) return false;
      endByPitch[note.pitch] = endBeat(note);
      return true;
    });
}

const anyIdea = fc
  .record({
    title: fc.string({ unit: 'binary', minLength: 1, maxLength: 60 }),
    keyRoot: between(0, 11),
    scaleId: fc.constantFrom(...SCALE_IDS),
    bpm: between(30, 300),
    timeSig: fc.constantFrom(...TIME_SIGS),
    notes: fc
      .array(anyNote, { minLength: 1, maxLength: 60, size: 'max' })
      .map(withoutOverlaps),
  })
  .map(fields => ideaWith([], fields));

function readsBackExactly(idea, channel) {
  const { notes, bpm, find } = readMidiFile(midiFileBytes(idea, channel));
  const { numerator, denominator } = find('timeSignature');

  expect(notes).toEqual(
    idea.notes.map(note => ({
      channel,
      pitch: note.pitch,
      velocity: note.velocity,
      startTick: note.startBeat * 480,
      endTick: endBeat(note) * 480,
    })),
  );
  expect(bpm).toBeCloseTo(idea.bpm);
  expect(`${numerator}/${denominator}`).toBe(idea.timeSig);
}

it('reads 1,000 random ideas back exactly with an independent parser', () => {
  fc.assert(fc.property(anyIdea, between(1, 16), readsBackExactly), {
    seed: 480,
    numRuns: 1000,
  });
});
