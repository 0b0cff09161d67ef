// One import per icon, because Metro does not tree-shake the package's index.
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Camera from 'lucide-react-native/icons/camera';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Dice5 from 'lucide-react-native/icons/dice-5';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Hand from 'lucide-react-native/icons/hand';
import Image from 'lucide-react-native/icons/image';
import Info from 'lucide-react-native/icons/info';
import List from 'lucide-react-native/icons/list';
import LogOut from 'lucide-react-native/icons/log-out';
import Menu from 'lucide-react-native/icons/menu';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Repeat from 'lucide-react-native/icons/repeat';
import Scale from 'lucide-react-native/icons/scale';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useColors, type ColorName } from './theme';

const ICONS = {
  add: Plus,
  back: ChevronLeft,
  balance: Scale,
  camera: Camera,
  chart: ChartColumn,
  check: Check,
  close: X,
  collapse: ChevronUp,
  delete: Trash2,
  die: Dice5,
  down: ArrowDown,
  edit: Pencil,
  exit: LogOut,
  expand: ChevronDown,
  flag: Flag,
  forward: ChevronRight,
  gallery: Image,
  hold: Hand,
  info: Info,
  log: List,
  menu: Menu,
  more: Ellipsis,
  players: Users,
  redo: Redo2,
  repeat: Repeat,
  settings: Settings,
  share: Share2,
  shuffle: Shuffle,
  sideways: ArrowLeftRight,
  subtract: Minus,
  table: RectangleHorizontal,
  trophy: Trophy,
  undo: Undo2,
  up: ArrowUp,
  warning: TriangleAlert,
};

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export const Icon = memo(function Icon({ name, color = 'text', size = 22 }: IconProps) {
  const Glyph = ICONS[name];
  return <Glyph color={useColors()[color]} size={size} aria-hidden style={{ flexShrink: 0 }} />;
});
