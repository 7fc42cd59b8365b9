import type { Locator, Page } from '@playwright/test';

import { interpolatePoint, type Point } from '@/lib/geometry';

const MOVE_FRACTIONS = [0.25, 0.5, 0.75, 1];
/** A finger that lifts while moving starts a fling, and Chromium drops the tap that ends a fling. */
const RELEASE_DELAY_MS = 100;

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses a finger on `source` and moves it to `target` through Chromium's input pipeline. */
export async function startTouchDrag(page: Page, source: Locator, target: Locator) {
  // A trial waits until the element receives events, which a new board briefly does not.
  await source.hover({ trial: true });
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, ...touchPoints: Point[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const [start, end] = await Promise.all([source, target].map(getCenter));
  await dispatchTouch('touchStart', start);
  for (const fraction of MOVE_FRACTIONS) {
    await dispatchTouch('touchMove', interpolatePoint(start, end, fraction));
  }
  return {
    moveTo: (point: Point) => dispatchTouch('touchMove', point),
    async release() {
      await page.waitForTimeout(RELEASE_DELAY_MS);
      await dispatchTouch('touchEnd');
    },
    cancel: () => dispatchTouch('touchCancel'),
  };
}

export async function dragByTouch(page: Page, source: Locator, target: Locator) {
  const drag = await startTouchDrag(page, source, target);
  await drag.release();
}
