export default {
  title: 'USB MIDI setup',
  chip: {
    absent: 'USB MIDI',
    connected: 'MIDI: connected',
    error: 'MIDI: error',
    hint: 'Opens the setup guide',
  },
  status: {
    disabled: {
      title: 'USB MIDI is part of Pro',
      body: 'Play your DAW from the keys, the pads and your ideas.',
    },
    noCable: {
      title: 'No cable found',
      body: 'Plugged in already? Try another cable or port.',
    },
    wrongMode: {
      title: 'Cable found. MIDI is off.',
      body: 'One more step on this phone.',
    },
    noHost: {
      title: 'No Mac found',
      body: 'An iPhone sends MIDI by cable only to a Mac.',
    },
    opening: { title: 'Connecting…', body: 'This takes a moment.' },
    unsupported: {
      title: 'This phone offers no MIDI port',
      body: 'Some makers leave it out. You can still export ideas as .mid files.',
    },
    portBusy: {
      title: 'Another app has the MIDI port',
      body: 'Close the other music app on this phone.',
    },
    openFailed: {
      title: 'The MIDI port didn’t open',
      body: 'Try again, or unplug the cable and start over.',
    },
    sendFailed: {
      title: 'Notes aren’t getting through',
      body: 'Check that the cable is firmly in at both ends.',
    },
    portOpen: {
      title: 'Connected',
      body: 'Keys, pads and ideas play out on channel {{channel}}.',
    },
  },
  step: {
    cable: {
      title: 'Connect a data cable',
      body: 'A charge-only cable won’t work.',
    },
    mode: {
      title: 'Set USB mode to MIDI',
      body: 'Pull down your notifications, tap the USB one and choose MIDI. Do this each time you plug in.',
    },
    mac: {
      title: 'Connect to a Mac',
      body: 'Use a data cable. Unlock the iPhone, and tap Trust if it asks.',
    },
    enable: {
      title: 'Enable the iPhone on the Mac',
      body: 'Open Audio MIDI Setup. In Audio Devices, click Enable under your iPhone.',
    },
    daw: {
      title: 'Pick the phone in your DAW',
      body: 'Turn it on as a MIDI input and arm a track.',
    },
  },
  progress: {
    done: 'Step {{number}}, done',
    next: 'Step {{number}}, do this now',
    later: 'Step {{number}}',
  },
  channel: 'Channel',
  channelTitle: 'MIDI channel',
  channelHint: 'Most DAWs listen on every channel, so 1 is a safe choice.',
  mute: 'Mute the phone',
  muteHint: 'While connected, notes sound only on the computer.',
  unlock: 'Unlock USB MIDI',
  testNote: 'Send test note',
  testNoteSent: 'Middle C sent on channel {{channel}}.',
  allNotesOff: 'All notes off',
  allNotesOffSent: 'Every note was released.',
  help: {
    title: 'Still no sound?',
    tip: {
      track:
        'Load an instrument on a track, arm the track, and let it listen to every channel or to channel {{channel}}.',
      name: 'The computer lists the phone under its own name, not as Zunzun. If it’s missing, restart the DAW with the phone connected.',
      android:
        'Music apps on this phone need no cable: choose Zunzun as their MIDI input.',
      ios: 'The Mac may need you to click Enable each time you plug in.',
      record:
        'To record an idea, set the DAW to its tempo, start recording, then play the idea here.',
    },
    daw: {
      ableton: {
        title: 'Ableton Live',
        body: 'In Settings, open the MIDI page and turn on Track for the phone’s input.',
      },
      logic: {
        title: 'Logic Pro and GarageBand',
        body: 'Select a software instrument track. In Logic, also check Settings › MIDI › Inputs.',
      },
      flStudio: {
        title: 'FL Studio',
        body: 'In Options › MIDI settings, select the phone under Input and click Enable.',
      },
      reaper: {
        title: 'REAPER',
        body: 'Enable the phone among the MIDI inputs in Preferences, then choose it as the track’s input and turn on monitoring.',
      },
      cubase: {
        title: 'Cubase',
        body: 'In Studio Setup › MIDI Port Setup, include the phone in All MIDI Inputs.',
      },
    },
  },
  notice: {
    unplugged: 'USB MIDI disconnected.',
    sendFailed: 'A MIDI note couldn’t be sent. Check the cable.',
  },
};
