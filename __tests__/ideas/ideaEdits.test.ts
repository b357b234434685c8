import {
  recountTempo,
  setBpm,
  setKey,
  setTimeSig,
  setTitle,
  snapToScale,
  transpose,
  transposeToKey,
} from '../../src/ideas/ideaEdits';
import { beatsToSeconds } from '../../src/music/beats';
import { range } from '../../src/music/numbers';
import { accepted, rowsOf } from '../../test/edits';
import { ideaWith } from '../../test/ideas';

const sung = ideaWith([[60, 2]], {
  sungCurve: [
    [
      [2, 59.5],
      [3, 60.25],
    ],
  ],
});

describe('the key', () => {
  it.each([
    ['D', 2, 62],
    ['F♯', 6, 66],
    ['G', 7, 55],
    ['A', 9, 57],
  ])('transposes from C to %s the shorter way', (_, keyRoot, pitch) => {
    const moved = transposeToKey(sung, { keyRoot, scaleId: 'major' });
    expect(moved).toMatchObject({ keyRoot, notes: [{ pitch }] });
  });

  it('returns to the same octave from a key a tritone away', () => {
    const away = accepted(
      transposeToKey(sung, { keyRoot: 6, scaleId: 'major' }),
    );
    expect(transposeToKey(away, sung)).toEqual(sung);
  });

  it('moves no notes when the scale changes', () => {
    expect(setKey(sung, { keyRoot: 0, scaleId: 'minor' }).notes).toBe(
      sung.notes,
    );
  });

  it('carries the sung curve along with the notes', () => {
    expect(accepted(transpose(sung, 12)).sungCurve.flat(2)).toEqual([
      2, 71.5, 3, 72.25,
    ]);
  });

  it('refuses an octave shift that would push a note out of range', () => {
    expect(transpose(ideaWith([[116, 0]]), 12)).toBe('pitchOutOfRange');
  });
});

describe('snapping to the scale', () => {
  it.each([
    ['major', 61, 60],
    ['majorPentatonic', 65, 64],
    ['majorPentatonic', 66, 67],
  ] as const)('in C %s moves %d to the nearest, %d', (scaleId, from, to) => {
    expect(rowsOf(snapToScale(ideaWith([[from, 0]], { scaleId })))).toEqual([
      [to, 0, 1],
    ]);
  });

  it('settles a tie towards what was sung', () => {
    const sharp = ideaWith([[61, 0]], {
      sungCurve: [
        [
          [0, 61.3],
          [0.9, 61.4],
        ],
      ],
    });
    expect(rowsOf(snapToScale(sharp))).toEqual([[62, 0, 1]]);
  });

  it('never leaves the MIDI range', () => {
    expect(rowsOf(snapToScale(ideaWith([[0, 0]], { keyRoot: 2 })))).toEqual([
      [1, 0, 1],
    ]);
  });

  it('changes nothing when every note is in the scale', () => {
    expect(snapToScale(sung)).toBe(sung);
  });
});

describe('the tempo', () => {
  it('changes the speed, not the notes, when the BPM is edited', () => {
    expect(setBpm(sung, 90)).toEqual({ ...sung, bpm: 90 });
  });

  it.each([29, 301, NaN])('refuses %d BPM', bpm => {
    expect(setBpm(sung, bpm)).toBe('bpmOutOfRange');
  });

  it('halves quarters at 160 into eighths at 80, still 375 ms apart', () => {
    const heard = ideaWith(
      range(0, 7).map(beat => [60, beat]),
      { bpm: 160 },
    );

    const { bpm, notes } = accepted(recountTempo(heard, 0.5));

    expect(bpm).toBe(80);
    expect(notes.map(note => note.lengthBeats)).toEqual(Array(8).fill(0.5));
    expect(notes.map(note => beatsToSeconds(note.startBeat, bpm))).toEqual(
      range(0, 7).map(index => index * 0.375),
    );
  });

  it('stretches the sung curve when the tempo is doubled', () => {
    expect(accepted(recountTempo(sung, 2)).sungCurve.flat(2)).toEqual([
      4, 59.5, 6, 60.25,
    ]);
  });

  it.each([
    [0.5, 'bpmOutOfRange', ideaWith([], { bpm: 59 })],
    [2, 'bpmOutOfRange', ideaWith([], { bpm: 151 })],
    [0.5, 'noteTooShort', ideaWith([[60, 0, 0.0625]])],
    [2, 'tooManyBeats', ideaWith([[60, 512]])],
  ] as const)('refuses a factor of %d as %s', (factor, refusal, idea) => {
    expect(recountTempo(idea, factor)).toBe(refusal);
  });

  it('ends the idea on a bar line of its new metre', () => {
    expect(setTimeSig(ideaWith([[60, 3]]), '3/4').durationBeats).toBe(6);
  });
});

describe('the title', () => {
  it('drops stray spaces', () => {
    expect(setTitle(sung, '  Canción ')).toMatchObject({ title: 'Canción' });
  });

  it.each([
    ['emptyTitle', '   '],
    ['titleTooLong', 'a'.repeat(61)],
  ])('is refused as %s', (refusal, typed) => {
    expect(setTitle(sung, typed)).toBe(refusal);
  });
});
