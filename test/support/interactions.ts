import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/motion';

type Element = Parameters<typeof fireEvent.press>[0];

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Completes pending writes and renders, then lets the double-tap guard of a new view expire. */
export async function waitUntilSettled() {
  await advanceTime(0);
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
}

export async function pressElement(element: Element) {
  fireEvent.press(element);
  await waitUntilSettled();
}

export async function pressButton(name: string | RegExp) {
  await pressElement(screen.getByRole('button', { name }));
}

export async function openTab(name: string) {
  await pressElement(screen.getAllByTestId('tab').find((tab) => getTextContent(tab) === name));
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitUntilSettled();
}

export async function rotateWindow() {
  const window = Dimensions.get('window');
  act(() => Dimensions.set({ window: { ...window, width: window.height, height: window.width } }));
  await waitUntilSettled();
}

/** Jest computes no layout, so a view that measures itself must be given its size. */
export function fireLayout(element: Element, size: { width: number; height: number }) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...size } } });
}

export function getTextContent(element: Element | string): string {
  return typeof element === 'string' ? element : element.children.map(getTextContent).join('');
}
