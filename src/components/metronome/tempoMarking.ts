/** Each name with the tempo where it begins. The borders are a convention. */
const MARKINGS = [
  [200, 'Prestissimo'],
  [176, 'Presto'],
  [156, 'Vivace'],
  [120, 'Allegro'],
  [108, 'Moderato'],
  [76, 'Andante'],
  [66, 'Adagio'],
  [60, 'Larghetto'],
  [40, 'Largo'],
] as const;

/** Italian in every language: tempoMarking(120) is 'Allegro'. */
export function tempoMarking(bpm: number): string {
  return MARKINGS.find(([fromBpm]) => bpm >= fromBpm)?.[1] ?? 'Grave';
}
