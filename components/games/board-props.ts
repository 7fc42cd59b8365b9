import type { Board } from '@/lib/games/types';

/** The props of every board component. The shell remounts the component for each new board. */
export interface BoardProps<GameBoard extends Board = Board, Action = unknown> {
  board: GameBoard;
  /** Resolves once the action is applied, or dropped because its answer could not be stored. */
  dispatchAction: (action: Action) => Promise<void>;
}
