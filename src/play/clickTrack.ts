import type { Accent } from '../music/beats';
import { range } from '../music/numbers';
import type { Player, Sounding } from '../services/player';
import type { Span } from './scheduler';

interface Click {
  /** Its place in the bar, from 0. */
  index: number;
  atSeconds: number;
  sounding: Sounding;
}

/** Which clicks, counted from beat 0 and `clickBeats` apart, fall in a span. */
export function clicksIn(span: Span, clickBeats: number): number[] {
  return range(
    Math.ceil(span.fromBeat / clickBeats),
    Math.ceil(span.toBeat / clickBeats) - 1,
  );
}

/** The click last heard and those still to come. */
export function createClickTrack(player: Player) {
  const clicks: Click[] = [];

  function forgetOlder(nowSeconds: number) {
    while (clicks.length > 1 && clicks[1].atSeconds <= nowSeconds) {
      clicks.shift();
    }
  }

  return {
    /** A click whose time has passed is left out: late is worse than silent. */
    add(accents: readonly Accent[], index: number, atSeconds: number): void {
      const nowSeconds = player.nowSeconds();
      if (atSeconds < nowSeconds) return;
      forgetOlder(nowSeconds);
      const sounding = player.click(accents[index], atSeconds);
      clicks.push({ index, atSeconds, sounding });
    },

    lastHeardIndex(): number | null {
      const nowSeconds = player.nowSeconds();
      forgetOlder(nowSeconds);
      if (clicks.length === 0 || clicks[0].atSeconds > nowSeconds) return null;
      return clicks[0].index;
    },

    cancel(): void {
      clicks.splice(0).forEach(click => click.sounding.cancel());
    },
  };
}
