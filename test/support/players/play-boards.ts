import { pressButton } from '../interactions';

/** Calls `playBoard` for each of `boardCount` boards, and presses Continue after each. */
export async function playBoards(
  boardCount: number,
  playBoard: (boardIndex: number) => Promise<void>,
) {
  for (let boardIndex = 0; boardIndex < boardCount; boardIndex += 1) {
    await playBoard(boardIndex);
    await pressButton('Continue');
  }
}
