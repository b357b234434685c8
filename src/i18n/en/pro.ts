export default {
  payOnce: 'Pay once. No subscription.',
  feature: {
    usbMidi: {
      name: 'USB MIDI keyboard',
      detail: 'Play your DAW from your phone',
    },
    export: { name: 'MIDI export', detail: 'Send any idea as a .mid file' },
    library: { name: 'Ideas library', detail: 'Keep every idea you hum' },
    chords: { name: 'One-finger chords', detail: 'Every pad fits your key' },
    allScales: {
      name: 'All 12 scales',
      detail: 'Dorian, Mixolydian, blues and more',
    },
  },
  usbWorksWith: {
    android: 'For Windows, Mac and Linux',
    ios: 'From an iPhone, with a Mac only',
  },
  buy: 'Buy · {{price}}',
  restore: 'Restore',
  awaitingApproval:
    'Your purchase is waiting for approval. Pro unlocks by itself when it arrives.',
  unreachable: 'The store can’t be reached. Check your connection.',
  notOnAndroid: 'Pro isn’t on sale on Android yet.',
  notice: {
    unlocked: 'Pro is unlocked. Thank you!',
    purchaseFailed: 'The purchase didn’t go through. Try again.',
    restored: 'Pro is restored.',
    nothingToRestore: 'This store account hasn’t bought Pro.',
    storeUnreachable: 'The store can’t be reached. Try again later.',
    ended: 'The store no longer lists Pro as yours. Your ideas are kept.',
    saveFailed: 'Couldn’t save your Pro status. Free up some space.',
  },
};
