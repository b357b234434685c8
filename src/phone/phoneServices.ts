// Hermes has no `crypto.getRandomValues`, which uuid needs.
import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { AppState, Linking, Platform } from 'react-native';
import {
  AudioContext,
  AudioManager,
  AudioRecorder,
} from 'react-native-audio-api';
import { getLocales } from 'react-native-localize';
import Share from 'react-native-share';
import { v4 as uuid } from 'uuid';
import type { Services } from '../services/services';
import { createSynthPlayer } from '../sound/synthPlayer';
import { createAppStoreBilling } from './appStoreBilling';
import { watchForeground } from './foreground';
import { createPhoneMicrophone } from './phoneMicrophone';
import { createPhoneMidiOut } from './phoneMidiOut';
import { createPhoneShareSheet } from './phoneShareSheet';
import NativeAppStore from './specs/NativeAppStore';
import NativeUsbMidi from './specs/NativeUsbMidi';
import { unreachableBilling } from './unreachableBilling';

/** Users' ideas are kept under this name, so it must never change. */
const DATABASE_NAME = 'zunzun';

/** The real services. An entry point calls this once. */
export function phoneServices(): Services {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';

  return {
    billing: NativeAppStore
      ? createAppStoreBilling(NativeAppStore)
      : unreachableBilling,
    device: {
      platform,
      languageTags: () => getLocales().map(locale => locale.languageTag),
      keepAwake: awake => (awake ? activateKeepAwake() : deactivateKeepAwake()),
      openSettings: () => void Linking.openSettings(),
      onForeground: watchForeground(AppState),
    },
    microphone: createPhoneMicrophone(AudioManager, new AudioRecorder()),
    midiOut: createPhoneMidiOut(NativeUsbMidi, platform),
    player: createSynthPlayer(() => new AudioContext()),
    shareSheet: createPhoneShareSheet(Share, platform),
    storage: createAsyncStorage(DATABASE_NAME),
    newId: () => uuid(),
  };
}
