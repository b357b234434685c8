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
export function fallSilent(book: Sketchbook): void {
  // Android reports its own permission prompt as the app going to the background.
  if (!book.microphone.isAsking()) {
    void book.recorder.stop();
    void book.tuner.stop();
  }
  book.playback.stop();
  book.metronome.stop();
  book.instrument.releaseAll();
  book.midi.releaseAll();
  book.player.sleep();
}

function applyLanguage({ device, i18n, settings }: Sketchbook): void {
  const { language } = settings.state.getState();
  const locale = chooseLocale(language, device.languageTags());
  if (locale !== i18n.language) void i18n.changeLanguage(locale);
}

function followForeground(book: Sketchbook, inForeground: boolean): void {
  book.midi.setForeground(inForeground);
  if (inForeground) {
    applyLanguage(book);
    void book.recorder.recheckPermission();
    // Otherwise the first key would wait for the audio engine to start.
    if (book.instrument.state.getState().inView) book.player.wake();
  } else {
    fallSilent(book);
    void book.ideas.flush();
  }
}

function keepAwakeWhileInUse(book: Sketchbook): Unsubscribe[] {
  const { recorder, tuner, playback, metronome, instrument, midi } = book;

  function update() {
    book.device.keepAwake(
      recorder.state.getState().status !== 'idle' ||
        tuner.state.getState().status === 'listening' ||
        playback.state.getState().ideaId !== null ||
        metronome.state.getState().running ||
        instrument.state.getState().inView ||
        midi.state.getState().usbState === 'connected',
    );
  }

  return [recorder, tuner, playback, metronome, instrument, midi].map(feature =>
    feature.state.subscribe(update),
  );
}

/** Keeps the features in step with each other and with the phone. */
export function connectFeatures(book: Sketchbook): Unsubscribe {
  const subscriptions = [
    ...keepAwakeWhileInUse(book),
    book.device.onForeground(inForeground =>
      followForeground(book, inForeground),
    ),
    book.settings.state.subscribe(() => applyLanguage(book)),
    // A take must not hear the phone's own sounds.
    book.recorder.state.subscribe(({ status }) => {
      if (status !== 'starting') return;
      book.playback.stop();
      book.metronome.stop();
    }),
  ];

  return () => {
    fallSilent(book);
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
