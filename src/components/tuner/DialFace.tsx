import {
  Line,
  Path,
  Skia,
  Text,
  type SkFont,
} from '@shopify/react-native-skia';
import { sum } from '../../capture/statistics';
import { range } from '../../music/numbers';
import { IN_TUNE_CENTS } from '../../pitch/tunerReader';
import type { Palette } from '../../theme/palette';
import { DIAL_CENTS, pointAt } from './dialGeometry';
import { signed } from '../signed';

const TICKS = range(-DIAL_CENTS, DIAL_CENTS).filter(cents => cents % 5 === 0);
const LABELLED = TICKS.filter(cents => cents % 25 === 0);
const LONG_TICK = 24;
const SHORT_TICK = 14;
const ZONE_OVERHANG = 4;

function tickLook(cents: number) {
  const labelled = LABELLED.includes(cents);
  const length = labelled ? LONG_TICK : SHORT_TICK;
  if (Math.abs(cents) <= IN_TUNE_CENTS)
    return { length, color: 'green' } as const;
  return { length, color: labelled ? 'quiet' : 'line' } as const;
}

function inTuneZone(radius: number) {
  const edge = IN_TUNE_CENTS + 0.5;
  const outer = radius + ZONE_OVERHANG;
  const inner = radius - LONG_TICK - ZONE_OVERHANG;
  const corners = [
    pointAt(-edge, outer),
    pointAt(0, outer),
    pointAt(edge, outer),
    pointAt(edge, inner),
    pointAt(-edge, inner),
  ];
  return Skia.PathBuilder.Make().addPoly(corners, true).build();
}

/** Labels sit outside the ticks, but for the two at the ends, which have no room there. */
function labelOrigin(cents: number, radius: number, font: SkFont) {
  const atEnd = Math.abs(cents) === DIAL_CENTS;
  const { x, y } = pointAt(cents, atEnd ? radius - 12 : radius + 15);
  const width = sum(font.getGlyphWidths(font.getGlyphIDs(signed(cents))));
  return { x: x - width / 2, y: y + (atEnd ? 26 : 4) };
}

interface Props {
  radius: number;
  palette: Palette;
  font: SkFont | null;
}

/** The ticks and their labels, drawn around the origin. */
export default function DialFace({ radius, palette, font }: Props) {
  return (
    <>
      <Path path={inTuneZone(radius)} color={palette.softGreen} />
      {TICKS.map(cents => {
        const { length, color } = tickLook(cents);
        return (
          <Line
            key={cents}
            p1={pointAt(cents, radius - length)}
            p2={pointAt(cents, radius)}
            color={palette[color]}
            strokeWidth={2.5}
            strokeCap="round"
          />
        );
      })}
      {font &&
        LABELLED.map(cents => (
          <Text
            key={cents}
            {...labelOrigin(cents, radius, font)}
            text={signed(cents)}
            font={font}
            color={palette.quiet}
          />
        ))}
    </>
  );
}
