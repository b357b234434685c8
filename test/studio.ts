import { fakeBilling } from '../dev/billing.fake';
import { createMidiSender, type UsbNotice } from '../src/midi/midiSender';
import { createInstrument } from '../src/play/instrument';
import { createMetronome } from '../src/play/metronome';
import { createPlayback } from '../src/play/playback';
import { createPro } from '../src/pro/pro';
import { createSettings } from '../src/settings/settings';
import { fakeMidiOut } from './midiOut.fake';
import { fakePlayer } from './player.fake';
import { fakeStorage } from './storage.fake';

/** Everything that makes a sound, on a phone that is plugged into a computer. */
export function studio({
  isPro = true,
  midiOut = fakeMidiOut(),
  player = fakePlayer(),
} = {}) {
  const notices: UsbNotice[] = [];
  const storage = fakeStorage();
  const settings = createSettings({ storage, notify() {} });
  const pro = createPro({ billing: fakeBilling(), storage, notify() {} });
  const setPro = (owned: boolean) => pro.state.setState({ isPro: owned });
  const midi = createMidiSender({
    midiOut,
    pro,
    settings,
    notify: notice => notices.push(notice),
  });
  setPro(isPro);
  midiOut.plugIn();

  return {
    midiOut,
    player,
    notices,
    settings,
    setPro,
    midi,
    instrument: createInstrument({ player, midi, pro, settings }),
    playback: createPlayback({ player, midi, settings }),
    metronome: createMetronome({ player, settings }),

    /** The notes that the computer has received, such as `on 60`. */
    heard: () =>
      midiOut
        .received()
        .filter(message => message.type !== 'controlChange')
        .map(
          ({ type, pitch }) => `${type === 'noteOn' ? 'on' : 'off'} ${pitch}`,
        ),

    /** When each note-on reached the computer. */
    startsMs: () =>
      midiOut
        .received()
        .filter(message => message.type === 'noteOn')
        .map(message => message.atMs),
  };
}

export type Studio = ReturnType<typeof studio>;
