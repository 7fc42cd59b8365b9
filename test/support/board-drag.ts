import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { GameType } from '@/lib/corpus/types';
import { getFrameCenter, type Point } from '@/lib/geometry';

import { getHubGameUrl } from './game-url';
import { fireLayout, waitUntilSettled } from './interactions';
import { createTestServices, renderApp } from './render-app';

/** A drag board draws its items only after it has been measured. */
export async function measureDragArea(size = { width: 358, height: 640 }) {
  fireLayout(screen.getByTestId('drag-area'), size);
  await waitUntilSettled();
}

/** Opens a drag game from the hub, on a phone unless `window` and `areaSize` are given. */
export async function startDragGame(gameType: GameType, { window, areaSize } = {}) {
  await renderApp(await createTestServices(), { url: getHubGameUrl(gameType), window });
  await measureDragArea(areaSize);
}

/** Returns the centre, in board coordinates, of the positioned item that contains `element`. */
function getItemCenter(element): Point {
  const style = StyleSheet.flatten(element.props.style);
  return style?.left === undefined ? getItemCenter(element.parent) : getFrameCenter(style);
}

/** Touches the first of `points`, moves through the others and ends the gesture at the last. */
async function dragThrough(points: Point[], { isCancelled = false } = {}) {
  const [start, ...moves] = points;
  fireGestureHandler(getByGestureTestId('board-drag'), [
    { state: State.BEGAN, ...start },
    { state: State.ACTIVE, ...start },
    ...moves.map((point) => ({ state: State.ACTIVE, ...point })),
    { state: isCancelled ? State.CANCELLED : State.END, ...points.at(-1) },
  ]);
  await waitUntilSettled();
}

export async function dragBetween(source, target, options?: { isCancelled: boolean }) {
  await dragThrough([getItemCenter(source), getItemCenter(target)], options);
}
