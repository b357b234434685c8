import { createStore } from 'zustand/vanilla';
import type { Microphone } from '../../src/services/microphone';
import { browserMicrophone } from './browserMicrophone';
import { demoMicrophone } from './demoMicrophone';

export type SwitchableMicrophone = Awaited<
  ReturnType<typeof switchableMicrophone>
>;

/** The computer's microphone, or the demo hum when it has none or the panel says so. */
export async function switchableMicrophone() {
  const devices = await navigator.mediaDevices.enumerateDevices();
  const computerHasOne = devices.some(device => device.kind === 'audioinput');
  const usesDemo = createStore(() => !computerHasOne);
  const browser = browserMicrophone();
  const demo = demoMicrophone();
  const chosen = () => (usesDemo.getState() ? demo : browser);

  const microphone: Microphone = {
    hasPermission: () => chosen().hasPermission(),
    requestPermission: () => chosen().requestPermission(),
    start: listener => chosen().start(listener),
    stop: () => demo.stop().then(browser.stop),
  };
  return { ...microphone, usesDemo, computerHasOne };
}
