import { expect, type Page } from '@playwright/test';

import { type DeviceName, DEVICES, emulateDevice } from './fixtures';

/**
 * Measures the elements that match `selector`. Describes each one that leaves the window, overlaps
 * another, or does not show all of its text.
 */
function findLayoutFaults(page: Page, selector: string) {
  return page.locator(selector).evaluateAll((elements) => {
    const TOLERANCE_PX = 1;
    const isInside = (inner: DOMRect, outer: DOMRect) =>
      Math.min(
        inner.left - outer.left,
        inner.top - outer.top,
        outer.right - inner.right,
        outer.bottom - inner.bottom,
      ) >= -TOLERANCE_PX;
    const isOverlapping = (first: DOMRect, second: DOMRect) =>
      Math.min(
        first.right - second.left,
        second.right - first.left,
        first.bottom - second.top,
        second.bottom - first.top,
      ) > TOLERANCE_PX;
    const isTextClipped = (text: Element, box: DOMRect) =>
      text.scrollWidth > text.clientWidth + TOLERANCE_PX ||
      text.scrollHeight > text.clientHeight + TOLERANCE_PX ||
      !isInside(text.getBoundingClientRect(), box);

    const windowBox = new DOMRect(0, 0, window.innerWidth, window.innerHeight);
    const boxes = elements.map((element) => element.getBoundingClientRect());
    return elements.flatMap((element, index) => {
      const box = boxes[index];
      const texts = [...element.querySelectorAll('[dir="auto"]')];
      return [
        !isInside(box, windowBox) && 'leaves the window',
        boxes.slice(index + 1).some((other) => isOverlapping(box, other)) && 'overlaps an element',
        texts.some((text) => isTextClipped(text, box)) && 'clips its text',
      ]
        .filter(Boolean)
        .map((fault) => `"${element.textContent}" ${fault}`);
    });
  });
}

export async function expectNoLayoutFaults(page: Page, selector: string) {
  await expect(page.locator(selector).first()).toBeVisible();
  const message = JSON.stringify(page.viewportSize());
  await expect.poll(() => findLayoutFaults(page, selector), { message }).toEqual([]);
}

export async function expectNoLayoutFaultsOnAnyDevice(page: Page, selector: string) {
  for (const deviceName of Object.keys(DEVICES) as DeviceName[]) {
    await emulateDevice(page, deviceName);
    // Waits until the board has been measured again and has stopped moving.
    await page.locator(selector).last().hover({ trial: true });
    await expectNoLayoutFaults(page, selector);
  }
}
