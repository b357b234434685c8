import { TestEnvironment } from 'jest-environment-node';
import { OfflineAudioContext } from 'node-web-audio-api';

/** node-web-audio-api is an ES module, so it is loaded outside Jest's sandbox. */
export default class OfflineAudioEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    // It checks arguments with `instanceof`, so both sides need one Float32Array.
    Object.assign(this.global, { OfflineAudioContext, Float32Array });
  }
}
