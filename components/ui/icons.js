import Archive from "lucide-react-native/icons/archive";
import Award from "lucide-react-native/icons/award";
import Calendar from "lucide-react-native/icons/calendar";
import ChartLine from "lucide-react-native/icons/chart-line";
import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Circle from "lucide-react-native/icons/circle";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import Compass from "lucide-react-native/icons/compass";
import CreditCard from "lucide-react-native/icons/credit-card";
import Download from "lucide-react-native/icons/download";
import DropletOff from "lucide-react-native/icons/droplet-off";
import FileText from "lucide-react-native/icons/file-text";
import Flame from "lucide-react-native/icons/flame";
import Gift from "lucide-react-native/icons/gift";
import Heart from "lucide-react-native/icons/heart";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import Info from "lucide-react-native/icons/info";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import ListChecks from "lucide-react-native/icons/list-checks";
import Lock from "lucide-react-native/icons/lock";
import Minus from "lucide-react-native/icons/minus";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Palette from "lucide-react-native/icons/palette";
import Phone from "lucide-react-native/icons/phone";
import PiggyBank from "lucide-react-native/icons/piggy-bank";
import Plus from "lucide-react-native/icons/plus";
import Quote from "lucide-react-native/icons/quote";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import Share from "lucide-react-native/icons/share";
import Sheet from "lucide-react-native/icons/sheet";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Siren from "lucide-react-native/icons/siren";
import Sparkles from "lucide-react-native/icons/sparkles";
import Sprout from "lucide-react-native/icons/sprout";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import Sunrise from "lucide-react-native/icons/sunrise";
import Trash from "lucide-react-native/icons/trash";
import Undo2 from "lucide-react-native/icons/undo-2";
import Wind from "lucide-react-native/icons/wind";
import X from "lucide-react-native/icons/x";

export const ICONS = {
  archive: Archive,
  award: Award,
  calendar: Calendar,
  chartLine: ChartLine,
  chartNoAxesColumn: ChartNoAxesColumn,
  check: Check,
  chevronDown: ChevronDown,
  chevronLeft: ChevronLeft,
  chevronRight: ChevronRight,
  chevronUp: ChevronUp,
  circle: Circle,
  circleAlert: CircleAlert,
  circleCheck: CircleCheck,
  clock: Clock,
  compass: Compass,
  creditCard: CreditCard,
  download: Download,
  dropletOff: DropletOff,
  fileText: FileText,
  flame: Flame,
  gift: Gift,
  heart: Heart,
  heartHandshake: HeartHandshake,
  info: Info,
  lifeBuoy: LifeBuoy,
  lightbulb: Lightbulb,
  listChecks: ListChecks,
  lock: Lock,
  minus: Minus,
  notebookPen: NotebookPen,
  palette: Palette,
  phone: Phone,
  piggyBank: PiggyBank,
  plus: Plus,
  quote: Quote,
  refreshCw: RefreshCw,
  search: Search,
  settings: Settings,
  share: Share,
  sheet: Sheet,
  shieldCheck: ShieldCheck,
  siren: Siren,
  sparkles: Sparkles,
  sprout: Sprout,
  stethoscope: Stethoscope,
  sunrise: Sunrise,
  trash: Trash,
  undo: Undo2,
  wind: Wind,
  x: X,
};
