import { studio } from '../../test/studio';

beforeEach(() => jest.useFakeTimers());

describe('holding a note', () => {
  it.each([1, 10, 16])('sends it at once on channel %i', channel => {
    const { midi, midiOut, settings } = studio();
    settings.change({ midiChannel: channel });

    midi.hold(60, 90)();

    expect(midiOut.received()).toMatchObject([
      { type: 'noteOn', channel, pitch: 60, velocity: 90 },
      { type: 'noteOff', channel, pitch: 60 },
    ]);
  });

  it('ends it on the channel where it began', () => {
    const { midi, midiOut, settings } = studio();
    const release = midi.hold(60, 90);

    settings.change({ midiChannel: 5 });
    release();

    expect(midiOut.messages[1]).toMatchObject({ type: 'noteOff', channel: 1 });
  });

  it('strikes a held pitch again, with a note-off between', () => {
    const { midi, heard } = studio();

    midi.hold(60, 90);
    midi.hold(60, 90);

    expect(heard()).toEqual(['on 60', 'off 60', 'on 60']);
  });

  it('ends a pitch held twice with its last holder', () => {
    const { midi, midiOut } = studio();
    const [first, second] = [midi.hold(60, 90), midi.hold(60, 90)];

    first();
    expect(midiOut.soundingPitches()).toEqual([60]);
    second();
    expect(midiOut.soundingPitches()).toEqual([]);
  });

  it('does not let a repeated release end a later note', () => {
    const { midi, midiOut } = studio();
    const release = midi.hold(60, 90);
    release();
    midi.hold(60, 90);

    release();

    expect(midiOut.soundingPitches()).toEqual([60]);
  });

  it('sends without a cable, for music apps on the phone', () => {
    const { midi, midiOut } = studio();
    midiOut.unplug();

    midi.hold(60, 90);

    expect(midiOut.messages).toMatchObject([{ type: 'noteOn', pitch: 60 }]);
  });

  it('releases a tapped note by itself', () => {
    const { midi, heard } = studio();

    midi.tap(60, 90, 300);
    jest.advanceTimersByTime(300);

    expect(heard()).toEqual(['on 60', 'off 60']);
  });
});

describe('Pro', () => {
  it("keeps a free user's notes from MidiOut", () => {
    const { midi, midiOut } = studio({ isPro: false });

    midi.hold(60, 90)();
    midi.schedule(62, 90, 100)(200);
    midi.tap(64, 90, 100);
    midi.allNotesOff();

    expect(midiOut.messages).toEqual([]);
  });

  it('opens the port only once Pro is unlocked', () => {
    const { midi, setPro } = studio({ isPro: false });
    expect(midi.state.getState().reason).toBe('disabled');

    setPro(true);

    expect(midi.state.getState().usbState).toBe('connected');
  });

  it('releases every note before losing Pro closes the port', () => {
    const { midi, heard, setPro } = studio();
    midi.hold(60, 90);

    setPro(false);

    expect(heard()).toEqual(['on 60', 'off 60']);
  });

  it('does not report losing Pro as an unplugged cable', () => {
    const { notices, setPro } = studio();

    setPro(false);

    expect(notices).toEqual([]);
  });
});

describe('All notes off', () => {
  it('silences a receiver that ignores controllers', () => {
    const { midi, midiOut } = studio();
    midi.hold(60, 90);

    midi.allNotesOff();

    expect(midiOut.soundingPitches()).toEqual([]);
  });

  it('sends controller 123 on all 16 channels', () => {
    const { midi, midiOut } = studio();

    midi.allNotesOff();

    expect(midiOut.messages).toMatchObject(
      Array.from({ length: 16 }, (_, index) => ({
        channel: index + 1,
        controller: 123,
      })),
    );
  });
});
