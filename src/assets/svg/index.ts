import ArrowLeftRight from 'lucide-static/icons/arrow-left-right.svg';
import ArrowUp from 'lucide-static/icons/arrow-up.svg';
import Ban from 'lucide-static/icons/ban.svg';
import Bell from 'lucide-static/icons/bell.svg';
import BellOff from 'lucide-static/icons/bell-off.svg';
import BellRing from 'lucide-static/icons/bell-ring.svg';
import CalendarDays from 'lucide-static/icons/calendar-days.svg';
import CalendarPlus from 'lucide-static/icons/calendar-plus.svg';
import CalendarSync from 'lucide-static/icons/calendar-sync.svg';
import CalendarX from 'lucide-static/icons/calendar-x.svg';
import Camera from 'lucide-static/icons/camera.svg';
import Check from 'lucide-static/icons/check.svg';
import CheckCheck from 'lucide-static/icons/check-check.svg';
import ChevronDown from 'lucide-static/icons/chevron-down.svg';
import ChevronLeft from 'lucide-static/icons/chevron-left.svg';
import ChevronRight from 'lucide-static/icons/chevron-right.svg';
import ChevronUp from 'lucide-static/icons/chevron-up.svg';
import CircleAlert from 'lucide-static/icons/circle-alert.svg';
import CircleCheck from 'lucide-static/icons/circle-check.svg';
import CirclePlus from 'lucide-static/icons/circle-plus.svg';
import CircleUserRound from 'lucide-static/icons/circle-user-round.svg';
import CircleX from 'lucide-static/icons/circle-x.svg';
import ClipboardList from 'lucide-static/icons/clipboard-list.svg';
import Clock from 'lucide-static/icons/clock.svg';
import Compass from 'lucide-static/icons/compass.svg';
import Copy from 'lucide-static/icons/copy.svg';
import Download from 'lucide-static/icons/download.svg';
import Ellipsis from 'lucide-static/icons/ellipsis.svg';
import Eye from 'lucide-static/icons/eye.svg';
import EyeOff from 'lucide-static/icons/eye-off.svg';
import FileText from 'lucide-static/icons/file-text.svg';
import FileUp from 'lucide-static/icons/file-up.svg';
import Flag from 'lucide-static/icons/flag.svg';
import Globe from 'lucide-static/icons/globe.svg';
import GraduationCap from 'lucide-static/icons/graduation-cap.svg';
import Hand from 'lucide-static/icons/hand.svg';
import Hourglass from 'lucide-static/icons/hourglass.svg';
import House from 'lucide-static/icons/house.svg';
import IdCard from 'lucide-static/icons/id-card.svg';
import Images from 'lucide-static/icons/images.svg';
import Info from 'lucide-static/icons/info.svg';
import Languages from 'lucide-static/icons/languages.svg';
import Link from 'lucide-static/icons/link.svg';
import LocateFixed from 'lucide-static/icons/locate-fixed.svg';
import Lock from 'lucide-static/icons/lock.svg';
import LogOut from 'lucide-static/icons/log-out.svg';
import Mail from 'lucide-static/icons/mail.svg';
import MapPin from 'lucide-static/icons/map-pin.svg';
import Megaphone from 'lucide-static/icons/megaphone.svg';
import MessageCircle from 'lucide-static/icons/message-circle.svg';
import Navigation from 'lucide-static/icons/navigation.svg';
import Pause from 'lucide-static/icons/pause.svg';
import Pencil from 'lucide-static/icons/pencil.svg';
import Phone from 'lucide-static/icons/phone.svg';
import Play from 'lucide-static/icons/play.svg';
import Plus from 'lucide-static/icons/plus.svg';
import QrCode from 'lucide-static/icons/qr-code.svg';
import RefreshCw from 'lucide-static/icons/refresh-cw.svg';
import Repeat from 'lucide-static/icons/repeat.svg';
import Ruler from 'lucide-static/icons/ruler.svg';
import Search from 'lucide-static/icons/search.svg';
import Send from 'lucide-static/icons/send.svg';
import Settings from 'lucide-static/icons/settings.svg';
import Share from 'lucide-static/icons/share.svg';
import Shield from 'lucide-static/icons/shield.svg';
import Shirt from 'lucide-static/icons/shirt.svg';
import SkipBack from 'lucide-static/icons/skip-back.svg';
import SkipForward from 'lucide-static/icons/skip-forward.svg';
import SlidersHorizontal from 'lucide-static/icons/sliders-horizontal.svg';
import SquarePen from 'lucide-static/icons/square-pen.svg';
import Star from 'lucide-static/icons/star.svg';
import Tag from 'lucide-static/icons/tag.svg';
import Tent from 'lucide-static/icons/tent.svg';
import Trash2 from 'lucide-static/icons/trash-2.svg';
import TriangleAlert from 'lucide-static/icons/triangle-alert.svg';
import Trophy from 'lucide-static/icons/trophy.svg';
import UserCheck from 'lucide-static/icons/user-check.svg';
import UserMinus from 'lucide-static/icons/user-minus.svg';
import UserPlus from 'lucide-static/icons/user-plus.svg';
import UserRound from 'lucide-static/icons/user-round.svg';
import UserRoundSearch from 'lucide-static/icons/user-round-search.svg';
import UsersRound from 'lucide-static/icons/users-round.svg';
import Video from 'lucide-static/icons/video.svg';
import Volume2 from 'lucide-static/icons/volume-2.svg';
import VolumeX from 'lucide-static/icons/volume-x.svg';
import WifiOff from 'lucide-static/icons/wifi-off.svg';
import X from 'lucide-static/icons/x.svg';

import Bats from './bats.svg';

export { default as BallArt } from './ball.svg';
export { default as ClipArt } from './clip.svg';
export { default as DayRingArt } from './day_ring.svg';
export { default as DiamondArt } from './diamond.svg';
export { default as LogoArt } from './logo.svg';
export { default as BatterArt } from './scene_batter.svg';
export { default as StampRingArt } from './stamp_ring.svg';

export const ICONS = {
  'arrow-left-right': ArrowLeftRight,
  'arrow-up': ArrowUp,
  ban: Ban,
  bats: Bats,
  bell: Bell,
  'bell-off': BellOff,
  'bell-ring': BellRing,
  'calendar-days': CalendarDays,
  'calendar-plus': CalendarPlus,
  'calendar-sync': CalendarSync,
  'calendar-x': CalendarX,
  camera: Camera,
  check: Check,
  'check-check': CheckCheck,
  'chevron-down': ChevronDown,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'chevron-up': ChevronUp,
  'circle-alert': CircleAlert,
  'circle-check': CircleCheck,
  'circle-plus': CirclePlus,
  'circle-user-round': CircleUserRound,
  'circle-x': CircleX,
  'clipboard-list': ClipboardList,
  clock: Clock,
  compass: Compass,
  copy: Copy,
  download: Download,
  ellipsis: Ellipsis,
  eye: Eye,
  'eye-off': EyeOff,
  'file-text': FileText,
  'file-up': FileUp,
  flag: Flag,
  globe: Globe,
  'graduation-cap': GraduationCap,
  hand: Hand,
  hourglass: Hourglass,
  house: House,
  'id-card': IdCard,
  images: Images,
  info: Info,
  languages: Languages,
  link: Link,
  'locate-fixed': LocateFixed,
  lock: Lock,
  'log-out': LogOut,
  mail: Mail,
  'map-pin': MapPin,
  megaphone: Megaphone,
  'message-circle': MessageCircle,
  navigation: Navigation,
  pause: Pause,
  pencil: Pencil,
  phone: Phone,
  play: Play,
  plus: Plus,
  'qr-code': QrCode,
  'refresh-cw': RefreshCw,
  repeat: Repeat,
  ruler: Ruler,
  search: Search,
  send: Send,
  settings: Settings,
  share: Share,
  shield: Shield,
  shirt: Shirt,
  'skip-back': SkipBack,
  'skip-forward': SkipForward,
  'sliders-horizontal': SlidersHorizontal,
  'square-pen': SquarePen,
  star: Star,
  tag: Tag,
  tent: Tent,
  'trash-2': Trash2,
  'triangle-alert': TriangleAlert,
  trophy: Trophy,
  'user-check': UserCheck,
  'user-minus': UserMinus,
  'user-plus': UserPlus,
  'user-round': UserRound,
  'user-round-search': UserRoundSearch,
  'users-round': UsersRound,
  video: Video,
  'volume-2': Volume2,
  'volume-x': VolumeX,
  'wifi-off': WifiOff,
  x: X,
};

export type IconName = keyof typeof ICONS;
