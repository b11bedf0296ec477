import Ban from 'lucide-react-native/icons/ban';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Circle from 'lucide-react-native/icons/circle';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Flag from 'lucide-react-native/icons/flag';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import House from 'lucide-react-native/icons/house';
import List from 'lucide-react-native/icons/list';
import Minus from 'lucide-react-native/icons/minus';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pause from 'lucide-react-native/icons/pause';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import { memo, type ReactElement } from 'react';
import { useLook } from '../theme/Look';
import type { Tone } from '../theme/tokens';

// Each icon is imported by its own path: the package's index would bundle all of them.
const GLYPHS = {
  back: ChevronLeft,
  forward: ChevronRight,
  down: ChevronDown,
  up: ChevronUp,
  close: X,
  ring: Circle,
  check: Check,
  home: House,
  practice: PencilLine,
  textbook: BookOpen,
  review: RotateCcw,
  me: UserRound,
  bookmark: Bookmark,
  flag: Flag,
  search: Search,
  memo: NotebookPen,
  copy: Copy,
  outline: List,
  discard: Trash,
  strike: Ban,
  minus: Minus,
  plus: Plus,
  pause: Pause,
  quick: Zap,
  plan: CalendarDays,
  mock: Timer,
  chart: ChartNoAxesColumn,
  share: Share,
  save: Download,
  open: FolderOpen,
};

export type GlyphName = keyof typeof GLYPHS;

interface Props {
  name: GlyphName;
  tone?: Tone;
  size?: number;
  filled?: boolean;
  heavy?: boolean;
}

export const Glyph = memo(({ name, tone = 'muted', size = 22, filled, heavy }: Props): ReactElement => {
  const Drawing = GLYPHS[name];
  const color = useLook().palette[tone];
  return <Drawing aria-hidden color={color} fill={filled ? color : 'none'} size={size} strokeWidth={heavy ? 3 : 1.8} />;
});
