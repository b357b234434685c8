export default {
  tab: {
    Capture: 'Capture',
    Play: 'Play',
    Library: 'Library',
    Metronome: 'Metronome',
    Tuner: 'Tuner',
  },
  settings: 'Settings',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  save: 'Save',
  tryAgain: 'Try again',
  needsPro: '{{label}}, needs Pro',
  playIdea: 'Play',
  stopIdea: 'Stop',
  title: {
    label: 'Title',
    empty: 'Give the idea a title.',
    tooLong: 'A title holds up to {{limit}} characters.',
    discard: 'Discard what you typed?',
    discardAction: 'Discard',
    keepEditing: 'Keep editing',
  },
  microphone: {
    deniedTitle: 'Zunzun can’t hear you',
    deniedBody:
      'It needs the microphone to find your pitch. The sound is never stored and never leaves this phone.',
    openSettings: 'Open Settings',
    failedTitle: 'The microphone isn’t available',
    failedBody:
      'Another app or a call may be using it. Close that and try again.',
  },
  crash: {
    title: 'Something went wrong',
    body: 'Your sketch and your ideas are safe.',
  },
  settingsNotice: {
    loadFailed: 'Your settings couldn’t be read, so the defaults are in use.',
    saveFailed:
      'Your settings couldn’t be saved. Check the phone’s free space.',
  },
};
