import { createRecorder, MAX_TAKE_SECONDS } from '../capture/recorder';
import { chooseLocale, createI18n } from '../i18n/i18n';
import { sketchFromMelody, type Melody } from '../ideas/idea';
import { createIdeas } from '../ideas/ideas';
import { createExporter } from '../midi/exporter';
import { createMidiSender } from '../midi/midiSender';
import { createSharedMicrophone } from '../pitch/sharedMicrophone';
import { createTuner } from '../pitch/tuner';
import { createInstrument } from '../play/instrument';
import { createMetronome } from '../play/metronome';
import { createPlayback } from '../play/playback';
import { createPro } from '../pro/pro';
import type { Services } from '../services/services';
import { createSettings } from '../settings/settings';
import { createToasts } from './toasts';

const TAKE_TITLE_FORMAT: Intl.DateTimeFormatOptions = {
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
};

export type Sketchbook = ReturnType<typeof createSketchbook>;

/** Builds every feature once and hands each the others it needs. */
export function createSketchbook(services: Services) {
  const { billing, device, midiOut, newId, player, shareSheet, storage } =
    services;
  const i18n = createI18n(chooseLocale('system', device.languageTags()));
  const toasts = createToasts();

  const settings = createSettings({
    storage,
    notify: notice => toasts.show(i18n.t(`common.settingsNotice.${notice}`)),
  });
  const pro = createPro({
    billing,
    storage,
    notify: notice => toasts.show(i18n.t(`pro.notice.${notice}`)),
  });
  const ideas = createIdeas({
    storage,
    pro,
    newId,
    notify: notice => toasts.show(i18n.t(`library.notice.${notice}`)),
  });
  const midi = createMidiSender({
    midiOut,
    pro,
    settings,
    notify: notice => toasts.show(i18n.t(`usb.notice.${notice}`)),
  });
  const microphone = createSharedMicrophone(services.microphone);
  const recorder = createRecorder({
    microphone,
    player,
    settings,
    onMelody: keepTake,
    notify: notice =>
      toasts.show(
        i18n.t(`capture.notice.${notice}`, { seconds: MAX_TAKE_SECONDS }),
      ),
  });

  function keepTake(melody: Melody) {
    const now = new Date();
    ideas.addTake(
      sketchFromMelody(melody, {
        id: newId(),
        title: now.toLocaleString(i18n.language, TAKE_TITLE_FORMAT),
        createdAt: now.getTime(),
        soundId: settings.state.getState().defaultSoundId,
      }),
    );
  }

  return {
    device,
    player,
    i18n,
    toasts,
    settings,
    pro,
    ideas,
    midi,
    microphone,
    recorder,
    exporter: createExporter({ shareSheet, pro, settings }),
    instrument: createInstrument({ player, midi, pro, settings }),
    metronome: createMetronome({ player, settings }),
    playback: createPlayback({ player, midi, settings }),
    tuner: createTuner({ microphone, settings }),
  };
}
