import type { ColorRole } from './palette';

/** The fills a control can have, each with the ink that reads on it. */
export const TONES = {
  control: { fill: 'control', ink: 'text' },
  green: { fill: 'green', ink: 'onGreen' },
  soft: { fill: 'softGreen', ink: 'onSoftGreen' },
  coral: { fill: 'coral', ink: 'onCoral' },
  gold: { fill: 'softGold', ink: 'gold' },
} satisfies Record<string, { fill: ColorRole; ink: ColorRole }>;

export type Tone = keyof typeof TONES;
