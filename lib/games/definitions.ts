import type { GameType } from '@/lib/corpus/types';

import { quizDefinition } from './quiz';
import type { GameDefinition } from './types';

export const GAME_DEFINITIONS: Record<GameType, GameDefinition> = {
  quiz: quizDefinition,
  hangman: quizDefinition,
  wordsearch: quizDefinition,
  anagram: quizDefinition,
  pairs: quizDefinition,
  connect: quizDefinition,
  timeline: quizDefinition,
};
