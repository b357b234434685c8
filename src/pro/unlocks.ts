/** Everything that Pro unlocks, in the order Upgrade lists it. */
export const PRO_FEATURES = [
  'usbMidi',
  'export',
  'library',
  'chords',
  'allScales',
] as const;

export type ProFeature = (typeof PRO_FEATURES)[number];
