import { Skia, type SkFont, type SkPath } from '@shopify/react-native-skia';

export const LABEL_SIZE = 12;
const SIGN_WIDTH = 7;

// Figtree has no sharp or flat, and Skia borrows from no other font. These
// outlines start at the baseline and suit LABEL_SIZE.
const SIGN_OUTLINES: Record<string, string> = {
  '♯': 'M2 -9h.9v10.2h-.9z M4.3 -9.7h.9v10.2h-.9z M.8 -6.1l5.6 -1.6v1.5l-5.6 1.6z M.8 -2.3l5.6 -1.6v1.5l-5.6 1.6z',
  '♭': 'M1.2 -10h1v5.4c2.4 -2 5 -.2 3.4 2.1c-1 1.4 -2.8 2.3 -4.4 3z M2.2 -3.5v2.6c1.2 -.7 2.3 -1.6 2.3 -2.5c0 -1 -1.4 -1 -2.3 -.1z',
};

/** A note's name, cut where its sign goes: B, ♭ and 4. */
interface Label {
  letter: string;
  sign: string;
  octave: string;
  signX: number;
  octaveX: number;
  width: number;
}

export interface Lettering {
  font: SkFont;
  signs: Record<string, SkPath | null>;
  /** One for each pitch. */
  labels: Label[];
}

function advanceOf(text: string, font: SkFont): number {
  const widths = font.getGlyphWidths(font.getGlyphIDs(text));
  return widths.reduce((sum, width) => sum + width, 0);
}

function labelOf(name: string, font: SkFont): Label {
  const [letter, sign = '', octave = ''] = name.split(/([♯♭])/);
  const signX = advanceOf(letter, font);
  const octaveX = signX + SIGN_WIDTH;
  const width = sign ? octaveX + advanceOf(octave, font) : signX;
  return { letter, sign, octave, signX, octaveX, width };
}

/** Measures every name once, so that no frame has to. */
export function makeLettering(names: string[], font: SkFont): Lettering {
  // Otherwise Skia rounds each letter to a whole dp, and small text spaces unevenly.
  font.setSubpixel(true);
  font.setLinearMetrics(true);
  const signs = Object.entries(SIGN_OUTLINES).map(
    ([sign, outline]) => [sign, Skia.Path.MakeFromSVGString(outline)] as const,
  );
  return {
    font,
    signs: Object.fromEntries(signs),
    labels: names.map(name => labelOf(name, font)),
  };
}
