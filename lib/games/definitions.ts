import type { GameType } from '@/lib/corpus/types';

import { anagramDefinition } from './anagram';
import { connectDefinition } from './connect';
import { hangmanDefinition } from './hangman';
import { pairsDefinition } from './pairs';
import { quizDefinition } from './quiz';
import { timelineDefinition } from './timeline';
import type { GameDefinition } from './types';
import { wordSearchDefinition } from './wordsearch/definition';

export const GAME_DEFINITIONS: Record<GameType, GameDefinition> = {
  quiz: quizDefinition,
  hangman: hangmanDefinition,
  wordsearch: wordSearchDefinition,
  anagram: anagramDefinition,
  pairs: pairsDefinition,
  connect: connectDefinition,
  timeline: timelineDefinition,
};
