import Svg, { Path, Rect } from 'react-native-svg';
import { usePalette } from '../theme/palette';

const BODY =
  'M56 42C56 35 60 31 66 31C70 31 73 33 75 36L97 38.5L75.5 41.5C74 45 73 47 73 52C73 65 63 73 50 75L38 88L39 77L28 78C42 70 55 58 56 42ZM68 36a1.7 1.7 0 1 0 .01 0Z';
const THROAT =
  'M75.5 41.5C74 45 73 47 73 52C73 53.5 72.9 54.8 72.6 56C66 55 63 50 64 45C67 42.5 71 41.5 75.5 41.5Z';

/** The hummingbird, whose wing is three piano-roll notes. */
export default function Mark({ size }: { size: number }) {
  const { green, coral } = usePalette();
  const feather = { height: 7, rx: 3.5, fill: green };
  return (
    <Svg width={size} height={size * 0.85} viewBox="18 22 80 68" aria-hidden>
      <Rect {...feather} x={19} y={24} width={24} opacity={0.55} />
      <Rect {...feather} x={26} y={34} width={23} opacity={0.75} />
      <Rect {...feather} x={33} y={44} width={18} />
      <Path d={BODY} fill={green} fillRule="evenodd" />
      <Path d={THROAT} fill={coral} />
    </Svg>
  );
}
