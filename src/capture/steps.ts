/** Steps lie on quarters of a semitone, since a singer may be off concert pitch. */
const LEVELS_PER_SEMITONE = 4;
const LEVEL_COUNT = 128 * LEVELS_PER_SEMITONE;
/** No reading is further than this from its step: wider than any vibrato. */
const REACH_LEVELS = 1.5 * LEVELS_PER_SEMITONE;

/**
 * Fits flat steps to a pitch curve (Viterbi) and returns where each starts.
 * A reading costs its distance from its step in semitones, and each new step
 * costs `price`, so a wobble is cheaper to bear than to follow.
 */
export function fitSteps(pitches: number[], price: number): number[] {
  const costs = new Float64Array(LEVEL_COUNT);
  const starts = new Int32Array(LEVEL_COUNT);
  const bestStarts = new Int32Array(pitches.length);
  let bestCost = 0;
  let lastLowest = 0;
  let lastHighest = -1;

  for (let i = 0; i < pitches.length; i++) {
    const sung = pitches[i] * LEVELS_PER_SEMITONE;
    const lowest = Math.round(sung) - REACH_LEVELS;
    const highest = lowest + 2 * REACH_LEVELS;
    const costOfChange = bestCost + price * LEVELS_PER_SEMITONE;
    bestCost = Infinity;
    for (let level = lowest; level <= highest; level++) {
      let cost = costs[level];
      if (level < lastLowest || level > lastHighest || costOfChange < cost) {
        cost = costOfChange;
        starts[level] = i;
      }
      cost += level > sung ? level - sung : sung - level;
      costs[level] = cost;
      if (cost < bestCost) {
        bestCost = cost;
        bestStarts[i] = starts[level];
      }
    }
    lastLowest = lowest;
    lastHighest = highest;
  }

  const path = [];
  for (let end = pitches.length; end > 0; end = bestStarts[end - 1]) {
    path.push(bestStarts[end - 1]);
  }
  return path.reverse();
}
