import type { Word } from '@/lib/corpus/types';
import { isBoardComplete } from '@/lib/games/board';
import type { Board, GameDefinition } from '@/lib/games/types';

import { createSelectionContext } from './selection-context';

/** Returns the initial board and the board after each action. Like a session, it stops when complete. */
export function getBoardHistory<GameBoard extends Board, Action>(
  definition: GameDefinition<GameBoard, Action>,
  words: [Word, ...Word[]],
  actions: Action[] = [],
  seed = 1,
): GameBoard[] {
  const context = { ...createSelectionContext({ seed }), boardIndex: 0, fallbackWords: [] };
  const boards = [definition.createBoard(words, { ...context, origin: 'hub' })];
  for (const action of actions) {
    const board = boards.at(-1);
    if (isBoardComplete(board)) {
      break;
    }
    boards.push(definition.reduceBoard(board, action));
  }
  return boards;
}
