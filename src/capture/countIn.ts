import { beatsToSeconds, MAX_BPM, METRES } from '../music/beats';
import type { Player } from '../services/player';
import type { SettingsValues } from '../settings/settings';

/** Time for the first click to be scheduled before it is due. */
const LEAD_SECONDS = 0.15;

/**
 * Clicks one bar at the Metronome's tempo and metre. `heardSeconds` is how much
 * the microphone has delivered, which places the bar's end within the take.
 */
export function playCountIn(
  player: Player,
  { metronomeBpm, metronomeTimeSig: timeSig }: SettingsValues,
  heardSeconds: number,
) {
  const { accents, clickBeats, pulseBeats } = METRES[timeSig];
  const quarterBpm = metronomeBpm * pulseBeats;
  const speedUp = quarterBpm > MAX_BPM ? 2 : 1;
  // An idea's BPM is whole, and the clicks keep to it so that the grid fits.
  const bpm = Math.round(quarterBpm / speedUp);
  const clickSeconds = beatsToSeconds(clickBeats, bpm * speedUp);

  const firstClickSeconds = player.nowSeconds() + LEAD_SECONDS;
  const clicks = accents.map((accent, index) =>
    player.click(accent, firstClickSeconds + index * clickSeconds),
  );

  return {
    bpm,
    timeSig,
    endSeconds: heardSeconds + LEAD_SECONDS + accents.length * clickSeconds,
    cancel: () => clicks.forEach(click => click.cancel()),
  };
}
