import type { MidiSender } from '../midi/midiSender';
import { midiToHz } from '../music/pitches';
import type { SoundId } from '../music/sounds';
import type { Player, SoundingTone } from '../services/player';
import type { Settings } from '../settings/settings';

export interface StruckNote {
  pitch: number;
  /** Ends exactly what was struck, whatever has changed since. Call it once. */
  release(): void;
}

interface Needs {
  player: Player;
  midi: MidiSender;
  settings: Settings;
}

/**
 * Sends notes to the cable and the speaker. As on a piano, a pitch has one
 * string: striking it again takes over, and it rings until its last holder lets go.
 */
export function createInstrumentOutput({ player, midi, settings }: Needs) {
  const strings = new Map<number, { holders: number; tone?: SoundingTone }>();

  function ring(pitch: number, velocity: number, soundId: SoundId) {
    const { holders = 0, tone: earlierTone } = strings.get(pitch) ?? {};
    const hz = midiToHz(pitch, settings.state.getState().a4Hz);
    earlierTone?.release();
    const tone = midi.mutesPhone()
      ? undefined
      : player.startTone({ soundId, hz, velocity });
    strings.set(pitch, { holders: holders + 1, tone });
  }

  function damp(pitch: number) {
    const string = strings.get(pitch);
    if (!string) return;
    string.holders -= 1;
    if (string.holders > 0) return;
    string.tone?.release();
    strings.delete(pitch);
  }

  return {
    strike(
      pitches: number[],
      velocity: number,
      soundId: SoundId,
    ): StruckNote[] {
      // The whole chord goes down the cable first: building a tone takes longer.
      const notes = pitches.map(pitch => {
        const releaseMidi = midi.hold(pitch, velocity);
        const release = () => {
          releaseMidi();
          damp(pitch);
        };
        return { pitch, release };
      });
      player.wake();
      pitches.forEach(pitch => ring(pitch, velocity, soundId));
      return notes;
    },
  };
}
