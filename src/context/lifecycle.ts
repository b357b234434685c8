import { chooseLocale } from '../i18n/i18n';
import type { Unsubscribe } from '../services/unsubscribe';
import type { Sketchbook } from './sketchbook';

/** Reads what the first screen needs. The Library and the store follow unawaited. */
export async function launch({
  settings,
  pro,
  ideas,
}: Sketchbook): Promise<void> {
  await Promise.all([settings.load(), pro.load(), ideas.loadSketch()]);
  void pro.refresh();
  void ideas.loadLibrary();
}

/** Stops the microphone and every sound, and lets go of every MIDI note. */
export function fallSilent(sketchbook: Sketchbook): void {
  const {
    microphone,
    recorder,
    playback,
    metronome,
    instrument,
    midi,
    player,
  } = sketchbook;
  // Android reports its own permission prompt as the app going to the background.
  if (!microphone.isAsking()) {
    void recorder.stop();
  }
  playback.stop();
  metronome.stop();
  instrument.releaseAll();
  midi.releaseAll();
  player.sleep();
}

/** Keeps the features in step with each other and with the phone. */
export function connectFeatures(sketchbook: Sketchbook): Unsubscribe {
  const {
    device,
    i18n,
    settings,
    ideas,
    recorder,
    playback,
    metronome,
    midi,
    instrument,
  } = sketchbook;

  function applyLanguage() {
    const locale = chooseLocale(
      settings.state.getState().language,
      device.languageTags(),
    );
    if (locale !== i18n.language) void i18n.changeLanguage(locale);
  }

  function keepAwakeWhileInUse() {
    device.keepAwake(
      recorder.state.getState().status !== 'idle' ||
        playback.state.getState().ideaId !== null ||
        metronome.state.getState().running ||
        midi.state.getState().usbState === 'connected' ||
        instrument.state.getState().inView,
    );
  }

  const subscriptions = [
    settings.state.subscribe(applyLanguage),
    ...[
      recorder.state,
      playback.state,
      metronome.state,
      midi.state,
      instrument.state,
    ].map(store => store.subscribe(keepAwakeWhileInUse)),
    recorder.state.subscribe(({ status }) => {
      if (status !== 'starting') return;
      playback.stop();
      metronome.stop();
    }),
    device.onForeground(inForeground => {
      void ideas.flush();
      if (!inForeground) return fallSilent(sketchbook);
      applyLanguage();
      void recorder.recheckPermission();
    }),
  ];
  keepAwakeWhileInUse();

  return () => {
    fallSilent(sketchbook);
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
