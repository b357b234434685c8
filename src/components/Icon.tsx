import { usePalette, type ColorRole } from '../theme/palette';
import { ICONS, type IconName } from './icons';

const SOLID_ICONS: IconName[] = ['play', 'stop'];

interface Props {
  name: IconName;
  color?: ColorRole;
  size?: number;
}

export default function Icon({ name, color = 'text', size = 22 }: Props) {
  const ink = usePalette()[color];
  const Drawing = ICONS[name];
  const fill = SOLID_ICONS.includes(name) ? ink : 'none';
  return <Drawing color={ink} fill={fill} size={size} aria-hidden />;
}
