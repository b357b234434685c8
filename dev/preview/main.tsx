import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createRoot } from 'react-dom/client';
import { AudioContext } from 'react-native-audio-api';
import App from '../../App';
import type { Services } from '../../src/services/services';
import { createSynthPlayer } from '../../src/sound/synthPlayer';
import { fakeMidiOut } from '../../test/midiOut.fake';
import { fakeBilling } from '../billing.fake';
import { browserDevice } from './browserDevice';
import CablePanel from './CablePanel';
import { downloadSheet } from './downloadSheet';
import MicrophonePanel from './MicrophonePanel';
import StorePanel from './StorePanel';
import { switchableMicrophone } from './switchableMicrophone';

const billing = fakeBilling('success', {
  storage: createAsyncStorage('fake-store'),
});
const microphone = await switchableMicrophone();
const midiOut = fakeMidiOut(browserDevice.platform);

const services: Services = {
  billing,
  microphone,
  midiOut,
  device: browserDevice,
  player: createSynthPlayer(() => new AudioContext()),
  shareSheet: downloadSheet,
  storage: createAsyncStorage('zunzun'),
  newId: () => crypto.randomUUID(),
};

createRoot(document.getElementById('app')!).render(<App services={services} />);

createRoot(document.getElementById('panel')!).render(
  <>
    <MicrophonePanel microphone={microphone} />
    <StorePanel billing={billing} />
    <CablePanel midiOut={midiOut} />
    <h2>Phone</h2>
    <a href="/">Android</a> · <a href="/?iphone">iPhone</a>
  </>,
);
