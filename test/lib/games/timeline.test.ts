import fc from 'fast-check';

import { ERA_IDS } from '@/lib/corpus/types';
import { planSession } from '@/lib/games/session-plan';
import { timelineDefinition } from '@/lib/games/timeline';
import { getBoardHistory } from '@/test/support/board-history';
import { createSelectionContext } from '@/test/support/selection-context';
import { corpus } from '@/test/support/shipped-corpus';

fc.configureGlobal({ seed: 1 });

const eligibleWords = corpus.words.filter((word) => word.isTimelineEligible);

test('a hub session asks ten different eligible words', () => {
  const request = { origin: 'hub', gameType: 'timeline', filter: {} } as const;
  fc.assert(
    fc.property(fc.integer(), (seed) => {
      const { boards } = planSession(request, createSelectionContext({ seed }));
      const askedWords = [...new Set(boards.flatMap((board) => board.words))];

      expect(askedWords.filter((word) => word.isTimelineEligible)).toHaveLength(10);
    }),
  );
});

test('only the era of the word is a correct answer', () => {
  for (const word of eligibleWords) {
    const correctEraIds = ERA_IDS.filter((selectedEraId) => {
      const [, board] = getBoardHistory(timelineDefinition, [word], [{ selectedEraId }]);
      return board.answers[0].isCorrect;
    });

    expect(correctEraIds).toEqual([word.eraId]);
  }
});
