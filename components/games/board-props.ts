import type { Board } from '@/lib/games/types';

export interface BoardProps<GameBoard extends Board = Board, Action = unknown> {
  board: GameBoard;
  /** Resolves once the action is applied, or dropped because its answer could not be stored. */
  dispatchAction: (action: Action) => Promise<void>;
}

/** The props of every board view. The shell remounts the view for each new board. */
export interface BoardViewProps<
  GameBoard extends Board = Board,
  Action = unknown,
> extends BoardProps<GameBoard, Action> {
  /** The height, in dp, that the feedback panel takes from the bottom of the board. 0 if closed. */
  feedbackInset: number;
}
