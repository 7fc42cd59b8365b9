import type { GameType, Word } from '@/lib/corpus/types';

import { GAME_DEFINITIONS } from './definitions';
import { takeDistinctWords } from './synonyms';
import type { Board } from './types';
import { selectWords, type SelectionContext, type SessionRequest } from './word-selection';

export interface SessionPlan {
  request: SessionRequest;
  gameType: GameType;
  boards: [Board, ...Board[]];
}

function isNonEmpty<Item>(items: Item[]): items is [Item, ...Item[]] {
  return items.length > 0;
}

/** Takes words from a circular queue, so a word repeats only after the others have been used. */
function groupWords(words: Word[], groupSize: number, groupCount: number): Word[][] {
  const groups: Word[][] = [];
  let queue = words;
  while (groups.length < groupCount) {
    const group = takeDistinctWords(queue, groupSize);
    groups.push(group);
    queue = [...queue.filter((word) => !group.includes(word)), ...group];
  }
  return groups;
}

/** Generates all boards of a session. Returns `null` if the request has too few usable words. */
export function planSession(
  request: SessionRequest,
  context: SelectionContext,
): SessionPlan | null {
  const { gameType, words, boardCount } = selectWords(request, context);
  const definition = GAME_DEFINITIONS[gameType];
  const groups = groupWords(words, definition.wordsPerBoard, boardCount).filter(isNonEmpty);
  const usedWords = new Set(groups.flat());
  const fallbackWords = words.filter((word) => !usedWords.has(word));
  const boards = groups
    .map((group, boardIndex) =>
      definition.createBoard(group, {
        ...context,
        origin: request.origin,
        boardIndex,
        fallbackWords,
      }),
    )
    .filter((board) => board !== null);
  return isNonEmpty(boards) ? { request, gameType, boards } : null;
}
