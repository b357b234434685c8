import type { Microphone, MicrophoneListener } from '../services/microphone';

export type OpenOutcome = 'listening' | 'denied' | 'failed' | 'cancelled';
export type SharedMicrophone = ReturnType<typeof createSharedMicrophone>;

/**
 * Lends the one microphone to Capture or the Tuner. Starts and stops take
 * turns, so however fast they are asked for, one recorder runs at most.
 */
export function createSharedMicrophone(microphone: Microphone) {
  let wantedBy: MicrophoneListener | null = null;
  let runningFor: MicrophoneListener | null = null;
  let asking = false;
  let lastStep: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(step: () => Promise<Result>): Promise<Result> {
    const result = lastStep.then(step);
    lastStep = result;
    return result;
  }

  async function stopRecorder(): Promise<void> {
    if (!runningFor) return;
    runningFor = null;
    // A recorder that fails to stop has already broken; what it heard still counts.
    await microphone.stop().catch(() => {});
  }

  async function startRecorder(
    listener: MicrophoneListener,
  ): Promise<OpenOutcome> {
    await stopRecorder();
    if (wantedBy !== listener) return 'cancelled';

    asking = true;
    const allowed = await microphone
      .requestPermission()
      .finally(() => (asking = false));
    if (wantedBy !== listener) return 'cancelled';
    if (!allowed) return 'denied';

    runningFor = listener;
    await microphone.start(listener);
    return wantedBy === listener ? 'listening' : 'cancelled';
  }

  return {
    hasPermission: () => microphone.hasPermission(),

    /** True while the system's permission prompt may be covering the app. */
    isAsking: () => asking,

    /** Asks for permission, and takes the microphone from any other listener. */
    open(listener: MicrophoneListener): Promise<OpenOutcome> {
      const displaced = wantedBy;
      wantedBy = listener;
      if (displaced !== listener) displaced?.onLost('interrupted');

      return inTurn(async () => {
        const outcome = await startRecorder(listener).catch(
          () => 'failed' as const,
        );
        const refused = outcome === 'denied' || outcome === 'failed';
        if (refused && wantedBy === listener) wantedBy = null;
        if (outcome !== 'listening') await stopRecorder();
        return outcome;
      });
    },

    /** Resolves once the listener's last samples have arrived. */
    close(listener: MicrophoneListener): Promise<void> {
      if (wantedBy === listener) wantedBy = null;
      return inTurn(async () => {
        if (runningFor === listener) await stopRecorder();
      });
    },
  };
}
