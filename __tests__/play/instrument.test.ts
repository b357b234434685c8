import { range } from '../../src/music/numbers';
import { connectedInstrument, onBoth } from '../../test/instrument';

const velocity = 90;

describe('a key', () => {
  it('sounds on the phone and the computer with its velocity', async () => {
    const { instrument, player, midiOut } = await connectedInstrument();

    instrument.press({ finger: 1, pitch: 60, velocity: 77 });

    expect(player.tones).toMatchObject([
      { pitch: 60, velocity: 77, soundId: 'piano' },
    ]);
    expect(midiOut.messages).toMatchObject([
      { type: 'noteOn', channel: 1, pitch: 60, velocity: 77 },
    ]);
  });

  it('is sounding before the screen hears that it is held', async () => {
    const { instrument, sounding } = await connectedInstrument();
    const heard = [];
    instrument.heldKeys.subscribe(() => heard.push(sounding()));

    instrument.press({ finger: 1, pitch: 60, velocity });

    expect(heard).toEqual([onBoth([60])]);
  });

  it('is tuned to the A4 reference', async () => {
    const { instrument, player, settings } = await connectedInstrument();
    settings.change({ a4Hz: 432 });

    instrument.press({ finger: 1, pitch: 69, velocity });

    expect(player.tones[0].hz).toBe(432);
  });

  it.each([
    [-3, 36],
    [-1, 48],
    [2, 84],
    [3, 84],
  ])('shifted by %i octaves plays middle C as %i', async (shift, pitch) => {
    const { instrument, sounding } = await connectedInstrument();
    instrument.setOctaveShift(shift);

    instrument.press({ finger: 1, pitch: 60, velocity });

    expect(sounding()).toEqual(onBoth([pitch]));
  });

  it('is silent outside the scale while the lock is on', async () => {
    const { instrument, sounding } = await connectedInstrument();
    instrument.setKey({ keyRoot: 2, scaleId: 'major' });
    instrument.setScaleLock(true);

    range(60, 66).forEach(pitch =>
      instrument.press({ finger: pitch, pitch, velocity }),
    );

    expect(sounding()).toEqual(onBoth([61, 62, 64, 66]));
  });

  it('stays off the cable for a free user', async () => {
    const { instrument, player, midiOut } = await connectedInstrument({
      owned: false,
    });

    instrument.press({ finger: 1, pitch: 60, velocity });

    expect(player.soundingPitches()).toEqual([60]);
    expect(midiOut.messages).toEqual([]);
  });

  it('reaches only the computer while the phone is muted', async () => {
    const { instrument, settings, sounding } = await connectedInstrument();
    settings.change({ muteWhileConnected: true });

    instrument.press({ finger: 1, pitch: 60, velocity });

    expect(sounding()).toEqual({ phone: [], computer: [60] });
  });
});

describe('chord mode', () => {
  it('leaves the keyboard playing single notes', async () => {
    const { instrument, sounding } = await connectedInstrument();
    instrument.setChordMode(true);

    instrument.press({ finger: 1, pitch: 60, velocity });

    expect(sounding()).toEqual(onBoth([60]));
  });

  it('cannot be turned on without Pro', async () => {
    const { instrument, player } = await connectedInstrument({ owned: false });
    instrument.setChordMode(true);

    instrument.pressPad({ finger: 1, pad: 1, velocity });

    expect(player.soundingPitches()).toEqual([48]);
  });

  it('ends with Pro', async () => {
    const { instrument, setOwnership } = await connectedInstrument();
    instrument.setChordMode(true);

    await setOwnership('none');

    expect(instrument.state.getState().chordMode).toBe(false);
  });

  it('leaves out a note above the MIDI range', async () => {
    const { instrument, sounding } = await connectedInstrument();
    instrument.setKey({ keyRoot: 11, scaleId: 'minorPentatonic' });
    instrument.setChordMode(true);
    instrument.setOctaveShift(2);

    instrument.pressPad({ finger: 1, pad: 16, velocity });

    expect(sounding()).toEqual(onBoth([119, 124]));
  });
});

describe('the key and scale', () => {
  const dDorian = { keyRoot: 2, scaleId: 'dorian' };

  async function restartAfterChoosing(key, { owned }) {
    const { instrument, storage } = await connectedInstrument();
    instrument.setKey(key);
    await new Promise(setImmediate);
    return connectedInstrument({ storage, owned });
  }

  it('survive a restart', async () => {
    const { instrument } = await restartAfterChoosing(dDorian, { owned: true });

    expect(instrument.state.getState()).toMatchObject(dDorian);
  });

  it('stay as they were when a free user asks for a Pro scale', async () => {
    const { instrument } = await connectedInstrument({ owned: false });

    instrument.setKey(dDorian);

    expect(instrument.state.getState()).toMatchObject({
      keyRoot: 0,
      scaleId: 'major',
    });
  });

  it.each([
    ['dorian', 'minor'],
    ['lydian', 'major'],
  ])(
    'fall back from a remembered %s to %s without Pro',
    async (remembered, scaleId) => {
      const key = { keyRoot: 2, scaleId: remembered };
      const { instrument } = await restartAfterChoosing(key, { owned: false });

      expect(instrument.state.getState()).toMatchObject({
        keyRoot: 2,
        scaleId,
      });
    },
  );

  it('return to the remembered Pro scale when Pro does', async () => {
    const { instrument, setOwnership } = await restartAfterChoosing(dDorian, {
      owned: false,
    });

    await setOwnership('owned');

    expect(instrument.state.getState()).toMatchObject(dDorian);
  });
});

describe('the sound', () => {
  it('follows a new default at once', async () => {
    const { instrument, settings } = await connectedInstrument();

    settings.change({ defaultSoundId: 'pad' });

    expect(instrument.state.getState().soundId).toBe('pad');
  });

  it('stays as chosen when another setting changes', async () => {
    const { instrument, settings } = await connectedInstrument();
    instrument.setSound('ePiano');

    settings.change({ a4Hz: 442 });

    expect(instrument.state.getState().soundId).toBe('ePiano');
  });
});
