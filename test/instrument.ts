import { fakeBilling } from '../dev/billing.fake';
import { createMidiSender } from '../src/midi/midiSender';
import { createInstrument } from '../src/play/instrument';
import { createPro } from '../src/pro/pro';
import { createSettings } from '../src/settings/settings';
import { fakeMidiOut } from './midiOut.fake';
import { fakePlayer } from './player.fake';
import { fakeStorage } from './storage.fake';

/** The instrument with its cable plugged in. Pass the same storage to restart. */
export async function connectedInstrument({
  owned = true,
  storage = fakeStorage(),
} = {}) {
  const notify = () => {};
  const player = fakePlayer();
  const midiOut = fakeMidiOut();
  const billing = fakeBilling('success', { owned });
  const pro = createPro({ billing, storage, notify });
  const settings = createSettings({ storage, notify });
  const midi = createMidiSender({ midiOut, pro, settings, notify });
  const instrument = createInstrument({ player, midi, pro, settings });
  await settings.load();
  await pro.refresh();
  midiOut.plugIn();

  async function setOwnership(status: 'owned' | 'none') {
    billing.state.setState({ status });
    await pro.refresh();
  }

  /** What can be heard from the phone and from the computer. */
  const sounding = () => ({
    phone: player.soundingPitches().sort((a, b) => a - b),
    computer: midiOut.soundingPitches(),
  });

  return {
    instrument,
    player,
    midiOut,
    settings,
    storage,
    sounding,
    setOwnership,
  };
}

export function onBoth(pitches: number[]) {
  return { phone: pitches, computer: pitches };
}
