import { PALETTES } from '../../src/theme/palette';
import { TONES } from '../../src/theme/tones';

/** Relative luminance, as WCAG defines it. */
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(start => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map(level =>
      level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const levels = colors.map(color => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const pairs = [
  ...Object.values(TONES),
  ...['page', 'card', 'control'].flatMap(fill =>
    ['text', 'quiet', 'green', 'coral', 'gold'].map(ink => ({ ink, fill })),
  ),
];

describe.each(Object.entries(PALETTES))('the %s palette', (_, palette) => {
  it.each(pairs)('makes $ink readable on $fill', ({ ink, fill }) => {
    expect(contrast(palette[ink], palette[fill])).toBeGreaterThan(4.5);
  });
});
