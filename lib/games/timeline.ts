import type { EraId, Word } from '@/lib/corpus/types';

import { appendAnswer } from './board';
import type { Board, GameDefinition } from './types';

export interface TimelineBoard extends Board {
  word: Word;
  selectedEraId?: EraId;
}

export interface TimelineAction {
  selectedEraId: EraId;
}

export const timelineDefinition: GameDefinition<TimelineBoard, TimelineAction> = {
  minimumWordCount: 1,
  wordsPerBoard: 1,
  boardCount: 10,

  isWordUsable(word) {
    return word.isTimelineEligible;
  },

  createBoard([word]) {
    return { words: [word], answers: [], word };
  },

  reduceBoard(board, { selectedEraId }) {
    return appendAnswer(
      { ...board, selectedEraId },
      board.word,
      selectedEraId === board.word.eraId,
    );
  },
};
