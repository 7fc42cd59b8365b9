import type { GameType } from '@/lib/corpus/types';

import { anagramDefinition } from './anagram';
import { connectDefinition } from './connect';
import { hangmanDefinition } from './hangman';
import { pairsDefinition } from './pairs';
import { quizDefinition } from './quiz';
import type { GameDefinition } from './types';

export const GAME_DEFINITIONS: Record<GameType, GameDefinition> = {
  quiz: quizDefinition,
  hangman: hangmanDefinition,
  wordsearch: quizDefinition,
  anagram: anagramDefinition,
  pairs: pairsDefinition,
  connect: connectDefinition,
  timeline: quizDefinition,
};
