import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Gauge from 'lucide-react-native/icons/gauge';
import Hash from 'lucide-react-native/icons/hash';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Laptop from 'lucide-react-native/icons/laptop';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Library from 'lucide-react-native/icons/library';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Lock from 'lucide-react-native/icons/lock';
import Magnet from 'lucide-react-native/icons/magnet';
import Merge from 'lucide-react-native/icons/merge';
import Metronome from 'lucide-react-native/icons/metronome';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Minus from 'lucide-react-native/icons/minus';
import Music from 'lucide-react-native/icons/music';
import Pencil from 'lucide-react-native/icons/pencil';
import Piano from 'lucide-react-native/icons/piano';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Pointer from 'lucide-react-native/icons/pointer';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scissors from 'lucide-react-native/icons/scissors';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Square from 'lucide-react-native/icons/square';
import Timer from 'lucide-react-native/icons/timer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Usb from 'lucide-react-native/icons/usb';
import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';

export const ICONS = {
  back: ArrowLeft,
  channel: Hash,
  check: Check,
  close: X,
  computer: Laptop,
  delete: Trash2,
  down: ArrowDown,
  duplicate: Copy,
  file: BookmarkPlus,
  filed: BookmarkCheck,
  forward: ChevronRight,
  help: CircleQuestionMark,
  hint: Lightbulb,
  info: Info,
  language: Languages,
  library: Library,
  licence: ScrollText,
  lock: Lock,
  loop: Repeat,
  menu: ChevronDown,
  merge: Merge,
  metronome: Metronome,
  microphone: Mic,
  microphoneOff: MicOff,
  minus: Minus,
  more: EllipsisVertical,
  music: Music,
  mute: VolumeX,
  next: SkipForward,
  noMatch: SearchX,
  octaveDown: ChevronsDown,
  octaveUp: ChevronsUp,
  pads: LayoutGrid,
  phone: Smartphone,
  piano: Piano,
  play: Play,
  plus: Plus,
  previous: SkipBack,
  privacy: ShieldCheck,
  redo: Redo2,
  rename: Pencil,
  retry: RotateCw,
  right: ArrowRight,
  search: Search,
  settings: Settings,
  share: Share,
  snap: Magnet,
  split: Scissors,
  stop: Square,
  tap: Pointer,
  timer: Timer,
  tuner: Gauge,
  undo: Undo2,
  up: ArrowUp,
  usb: Usb,
  verified: BadgeCheck,
  waiting: Hourglass,
  warning: TriangleAlert,
};

export type IconName = keyof typeof ICONS;
