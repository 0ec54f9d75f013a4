import { resolveHabitIcon, type HabitIcon } from '@bht/domain/habits';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Apple from 'lucide-react-native/icons/apple';
import Bed from 'lucide-react-native/icons/bed';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import Coffee from 'lucide-react-native/icons/coffee';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import GlassWater from 'lucide-react-native/icons/glass-water';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import Music from 'lucide-react-native/icons/music';
import PenLine from 'lucide-react-native/icons/pen-line';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Pill from 'lucide-react-native/icons/pill';
import Salad from 'lucide-react-native/icons/salad';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sprout from 'lucide-react-native/icons/sprout';
import Sun from 'lucide-react-native/icons/sun';
import Trees from 'lucide-react-native/icons/trees';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Wind from 'lucide-react-native/icons/wind';

const GLYPHS: Record<HabitIcon, LucideIcon> = {
  sprout: Sprout,
  walk: Footprints,
  dumbbell: Dumbbell,
  bike: Bike,
  stretch: PersonStanding,
  heart: HeartPulse,
  water: GlassWater,
  apple: Apple,
  salad: Salad,
  meal: Utensils,
  coffee: Coffee,
  pill: Pill,
  moon: Moon,
  bed: Bed,
  alarm: AlarmClock,
  sun: Sun,
  phone: Smartphone,
  book: BookOpen,
  breath: Wind,
  pen: PenLine,
  flower: Flower2,
  people: Users,
  trees: Trees,
  music: Music,
};

export function getHabitGlyph(icon: string): LucideIcon {
  return GLYPHS[resolveHabitIcon(icon)];
}
