import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import Flame from 'lucide-react-native/icons/flame';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Spline from 'lucide-react-native/icons/spline';

import type { GameType } from '@/lib/corpus/types';

export const GAME_ICONS: Record<GameType, LucideIcon> = {
  quiz: ListChecks,
  hangman: Flame,
  wordsearch: Grid3x3,
  anagram: Shuffle,
  pairs: Copy,
  connect: Spline,
  timeline: Hourglass,
};
