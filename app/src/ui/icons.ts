// Each icon is imported by path, because Metro would otherwise bundle the whole set.
import { __iconData as Archive } from 'lucide-react-native/icons/archive';
import { __iconData as ArchiveArrowUp } from 'lucide-react-native/icons/archive-arrow-up';
import { __iconData as ArrowLeft } from 'lucide-react-native/icons/arrow-left';
import { __iconData as ArrowUpDown } from 'lucide-react-native/icons/arrow-up-down';
import { __iconData as Calendar } from 'lucide-react-native/icons/calendar';
import { __iconData as ChartLine } from 'lucide-react-native/icons/chart-line';
import { __iconData as Check } from 'lucide-react-native/icons/check';
import { __iconData as ChevronDown } from 'lucide-react-native/icons/chevron-down';
import { __iconData as ChevronLeft } from 'lucide-react-native/icons/chevron-left';
import { __iconData as ChevronRight } from 'lucide-react-native/icons/chevron-right';
import { __iconData as ChevronUp } from 'lucide-react-native/icons/chevron-up';
import { __iconData as ChevronsLeft } from 'lucide-react-native/icons/chevrons-left';
import { __iconData as ChevronsRight } from 'lucide-react-native/icons/chevrons-right';
import { __iconData as CircleExclamationPoint } from 'lucide-react-native/icons/circle-exclamation-point';
import { __iconData as Clock } from 'lucide-react-native/icons/clock';
import { __iconData as Crown } from 'lucide-react-native/icons/crown';
import { __iconData as Delete } from 'lucide-react-native/icons/delete';
import { __iconData as Dices } from 'lucide-react-native/icons/dices';
import { __iconData as Download } from 'lucide-react-native/icons/download';
import { __iconData as EllipsisVertical } from 'lucide-react-native/icons/ellipsis-vertical';
import { __iconData as Flag } from 'lucide-react-native/icons/flag';
import { __iconData as Image } from 'lucide-react-native/icons/image';
import { __iconData as Info } from 'lucide-react-native/icons/info';
import { __iconData as KeyboardOff } from 'lucide-react-native/icons/keyboard-off';
import { __iconData as LayoutGrid } from 'lucide-react-native/icons/layout-grid';
import { __iconData as LibraryBig } from 'lucide-react-native/icons/library-big';
import { __iconData as List } from 'lucide-react-native/icons/list';
import { __iconData as ListOrdered } from 'lucide-react-native/icons/list-ordered';
import { __iconData as MapPin } from 'lucide-react-native/icons/map-pin';
import { __iconData as Merge } from 'lucide-react-native/icons/merge';
import { __iconData as Pause } from 'lucide-react-native/icons/pause';
import { __iconData as Pencil } from 'lucide-react-native/icons/pencil';
import { __iconData as Play } from 'lucide-react-native/icons/play';
import { __iconData as Plus } from 'lucide-react-native/icons/plus';
import { __iconData as Puzzle } from 'lucide-react-native/icons/puzzle';
import { __iconData as RefreshCw } from 'lucide-react-native/icons/refresh-cw';
import { __iconData as Repeat } from 'lucide-react-native/icons/repeat';
import { __iconData as RotateCcw } from 'lucide-react-native/icons/rotate-ccw';
import { __iconData as Search } from 'lucide-react-native/icons/search';
import { __iconData as Settings } from 'lucide-react-native/icons/settings';
import { __iconData as Share2 } from 'lucide-react-native/icons/share-2';
import { __iconData as Sparkles } from 'lucide-react-native/icons/sparkles';
import { __iconData as Square } from 'lucide-react-native/icons/square';
import { __iconData as Table } from 'lucide-react-native/icons/table';
import { __iconData as Timer } from 'lucide-react-native/icons/timer';
import { __iconData as Trash } from 'lucide-react-native/icons/trash';
import { __iconData as TriangleExclamationPoint } from 'lucide-react-native/icons/triangle-exclamation-point';
import { __iconData as Trophy } from 'lucide-react-native/icons/trophy';
import { __iconData as Upload } from 'lucide-react-native/icons/upload';
import { __iconData as User } from 'lucide-react-native/icons/user';
import { __iconData as UserPlus } from 'lucide-react-native/icons/user-plus';
import { __iconData as Users } from 'lucide-react-native/icons/users';
import { __iconData as X } from 'lucide-react-native/icons/x';

export const ICONS = {
  archive: Archive,
  'archive-arrow-up': ArchiveArrowUp,
  'arrow-left': ArrowLeft,
  'arrow-up-down': ArrowUpDown,
  calendar: Calendar,
  'chart-line': ChartLine,
  check: Check,
  'chevron-down': ChevronDown,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'chevron-up': ChevronUp,
  'chevrons-left': ChevronsLeft,
  'chevrons-right': ChevronsRight,
  'circle-exclamation-point': CircleExclamationPoint,
  clock: Clock,
  crown: Crown,
  delete: Delete,
  dices: Dices,
  download: Download,
  'ellipsis-vertical': EllipsisVertical,
  flag: Flag,
  image: Image,
  info: Info,
  'keyboard-off': KeyboardOff,
  'layout-grid': LayoutGrid,
  'library-big': LibraryBig,
  list: List,
  'list-ordered': ListOrdered,
  'map-pin': MapPin,
  merge: Merge,
  pause: Pause,
  pencil: Pencil,
  play: Play,
  plus: Plus,
  puzzle: Puzzle,
  'refresh-cw': RefreshCw,
  repeat: Repeat,
  'rotate-ccw': RotateCcw,
  search: Search,
  settings: Settings,
  'share-2': Share2,
  sparkles: Sparkles,
  square: Square,
  table: Table,
  timer: Timer,
  trash: Trash,
  'triangle-exclamation-point': TriangleExclamationPoint,
  trophy: Trophy,
  upload: Upload,
  user: User,
  'user-plus': UserPlus,
  users: Users,
  x: X,
} as const;

export type IconName = keyof typeof ICONS;
