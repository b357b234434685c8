export default {
  pro: {
    name: 'Zunzun Pro',
    unlocked: 'Unlocked. Thank you.',
    awaitingApproval: 'Your purchase is waiting for approval.',
    offer: 'USB MIDI, export, the Library and more.',
    restore: 'Restore purchase',
    restoring: 'Asking the store…',
  },
  section: { sound: 'Sound', usb: 'USB MIDI', app: 'App' },
  defaultSound: 'Default sound',
  reference: {
    title: 'A4 reference',
    value: '{{hz}} Hz',
    hint: 'It tunes the Tuner, your takes and the built-in sounds.',
    reset: 'Back to {{hz}} Hz',
  },
  countIn: 'Count-in',
  countInHint: 'One bar of clicks before a take',
  channel: 'Channel',
  guide: 'Setup guide',
  language: {
    title: 'Language',
    system: 'System',
    // Each language goes by its own name, so a reader can always find theirs.
    en: 'English',
    es: 'Español',
  },
  offline: 'Works offline. Your ideas stay on this phone.',
  about: {
    title: 'About and licences',
    version: 'Version {{version}}',
    name: 'Zunzún is a Cuban word for the hummingbird.',
    privacy: 'Privacy',
    promise: {
      data: 'Zunzun collects no data and shares none. It has no account, analytics or ads.',
      sound:
        'What the microphone hears becomes notes on this phone. The sound is never stored.',
      ideas:
        'An idea leaves this phone only when you export it or play it over MIDI.',
    },
    licences: 'Open-source licences',
  },
};
