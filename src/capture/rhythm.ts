/**
 * Counts a take's onsets in sixteenths. Several ways of counting run side by
 * side (a beam search), and each pays for loose timing and for odd rhythms.
 */
import { followPulse, type Pulse } from './pulse';

/** How often tunes start a note on each sixteenth of a beat: "one e and a". */
const USUAL_CHANCES = [0.85, 0.03, 0.45, 0.06];
/** A tune's own habits outweigh the usual ones after this many beats. */
const HABIT_BEATS = 3;
/** Tunes repeat themselves, so an odd rhythm is less odd than its chances say. */
const ODDNESS_WEIGHT = 0.8;
/** A count is dropped when it is this much less likely than the best, in nats. */
const HOPELESS_COST = 12;
/** Many tempos fit the first few notes; after those, a handful of counts will do. */
const OPENING_NOTES = 16;
const OPENING_COUNTS = 30;
const LATER_COUNTS = 5;

export interface Count {
  pulse: Pulse;
  /** The latest note's sixteenth. Multiples of four are beats. */
  position: number;
  /** How many notes have started on each sixteenth of the beat. */
  tally: number[];
  cost: number;
  previous: Count | null;
}

export function startCount(pulse: Pulse, position: number, cost = 0): Count {
  return {
    pulse,
    position,
    tally: [0, 0, 0, 0],
    cost: cost - Math.log(USUAL_CHANCES[position % 4]),
    previous: null,
  };
}

/** How unlikely it is that no note starts before `position`, and one does there. */
function oddness(count: Count, position: number): number {
  let likelihood = 1;
  // A wait of over a bar is a breath, and no odder for being longer.
  for (
    let at = Math.max(count.position + 1, position - 16);
    at <= position;
    at++
  ) {
    const slot = at % 4;
    const beats = (at - slot) / 4;
    const chance =
      (count.tally[slot] + HABIT_BEATS * USUAL_CHANCES[slot]) /
      (beats + HABIT_BEATS);
    likelihood *= at === position ? chance : 1 - chance;
  }
  return -ODDNESS_WEIGHT * Math.log(likelihood);
}

function extend(count: Count, sixteenths: number, onsetSeconds: number): Count {
  const { pulse, surprise } = followPulse(
    count.pulse,
    sixteenths,
    onsetSeconds,
  );
  const position = count.position + sixteenths;
  const tally = count.tally.slice();
  tally[position % 4] += 1;
  const cost = count.cost + surprise + oddness(count, position);
  return { pulse, position, tally, cost, previous: count };
}

/** Tries the onset on the grid lines before and after it. */
function branch(count: Count, onsetSeconds: number): Count[] {
  const { seconds, sixteenthSeconds } = count.pulse;
  const before = Math.max(
    1,
    Math.floor((onsetSeconds - seconds) / sixteenthSeconds),
  );
  return [
    extend(count, before, onsetSeconds),
    extend(count, before + 1, onsetSeconds),
  ];
}

/** Counts that have reached the same sixteenth will go on alike, so one is kept. */
function likeliest(counts: Count[], most: number): Count[] {
  const byPosition = new Map<number, Count>();
  for (const count of counts) {
    const rival = byPosition.get(count.position);
    if (!rival || count.cost < rival.cost)
      byPosition.set(count.position, count);
  }
  const ranked = [...byPosition.values()].sort((a, b) => a.cost - b.cost);
  return ranked
    .slice(0, most)
    .filter(count => count.cost <= ranked[0].cost + HOPELESS_COST);
}

/** The sixteenth of the first note, which `starts` stand on, and of each later onset. */
export function countSixteenths(
  starts: Count[],
  laterOnsets: number[],
): number[] {
  let counts = starts;
  laterOnsets.forEach((onset, index) => {
    const most = index < OPENING_NOTES ? OPENING_COUNTS : LATER_COUNTS;
    counts = likeliest(
      counts.flatMap(count => branch(count, onset)),
      most,
    );
  });

  const positions = [];
  for (let count: Count | null = counts[0]; count; count = count.previous) {
    positions.push(count.position);
  }
  return positions.reverse();
}
