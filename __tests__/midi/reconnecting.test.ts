import { ideaWith } from '../../test/ideas';
import { studio } from '../../test/studio';

beforeEach(() => jest.useFakeTimers());

describe('losing the connection', () => {
  it('reports an unplugged cable once', () => {
    const { midiOut, notices } = studio();

    midiOut.unplug();
    midiOut.become('wrongMode');

    expect(notices).toEqual(['unplugged']);
  });

  it('reports a cable that failed a send as it was pulled out', () => {
    const { midiOut, notices } = studio();

    midiOut.become('sendFailed');
    midiOut.unplug();

    expect(notices.at(-1)).toBe('unplugged');
  });

  it('turns a failed send into the error state', () => {
    const { midi, midiOut } = studio();
    midiOut.failNextSend();

    midi.hold(60, 90);

    expect(midi.state.getState()).toEqual({
      usbState: 'error',
      reason: 'sendFailed',
    });
  });

  it('reports a port that keeps failing by itself once', () => {
    const { midi, midiOut, notices } = studio();
    midiOut.failNextSend();
    midi.hold(60, 90);

    midiOut.failNextSend();
    midi.retry();

    expect(notices).toEqual(['sendFailed']);
  });

  it('gives a muted phone its sound back', () => {
    const { midi, midiOut, settings } = studio();
    settings.change({ muteWhileConnected: true });
    expect(midi.mutesPhone()).toBe(true);

    midiOut.unplug();

    expect(midi.mutesPhone()).toBe(false);
  });
});

describe('reconnecting', () => {
  it('ends a note that was released while the cable was out', () => {
    const { midi, midiOut } = studio();
    const release = midi.hold(60, 90);
    midiOut.unplug();
    release();
    expect(midiOut.soundingPitches()).toEqual([60]);

    midiOut.plugIn();

    expect(midiOut.soundingPitches()).toEqual([]);
  });

  it('ends a note whose note-off failed twice', () => {
    const { midi, midiOut } = studio();
    const release = midi.hold(60, 90);
    midiOut.failNextSend();
    release();
    midiOut.failNextSend();
    midi.retry();

    midi.retry();

    expect(midiOut.soundingPitches()).toEqual([]);
  });

  it('sends All Notes Off only on the channels that were played', () => {
    const { midi, midiOut, settings } = studio();
    settings.change({ midiChannel: 7 });
    midi.hold(60, 90);
    midiOut.unplug();

    midiOut.plugIn();

    expect(
      midiOut.received().filter(message => message.type === 'controlChange'),
    ).toMatchObject([{ channel: 7, controller: 123 }]);
  });

  it('does not let a finger from before keep a new note sounding', () => {
    const { midi, midiOut } = studio();
    midi.hold(60, 90);
    midiOut.unplug();
    midiOut.plugIn();

    midi.hold(60, 90)();

    expect(midiOut.soundingPitches()).toEqual([]);
  });

  it('carries on with an idea that is playing', () => {
    const { playback, midiOut, heard } = studio();
    playback.play(
      ideaWith([
        [60, 0],
        [64, 3],
      ]),
    );
    jest.advanceTimersByTime(200);
    midiOut.unplug();
    jest.advanceTimersByTime(500);

    midiOut.plugIn();
    jest.advanceTimersByTime(2000);

    expect(heard().slice(-3)).toEqual(['off 60', 'on 64', 'off 64']);
  });
});

describe('the background', () => {
  it('releases every note, then frees the port without a notice', () => {
    const { midi, midiOut, heard, notices } = studio();
    midi.hold(60, 90);

    midi.setForeground(false);

    expect(heard()).toEqual(['on 60', 'off 60']);
    expect(midiOut.reason()).toBe('disabled');
    expect(notices).toEqual([]);
  });

  it.each([
    [true, 'connected'],
    [false, 'absent'],
  ])('on return, with Pro %s, leaves the state %s', (isPro, usbState) => {
    const { midi } = studio({ isPro });
    midi.setForeground(false);

    midi.setForeground(true);

    expect(midi.state.getState().usbState).toBe(usbState);
  });
});
