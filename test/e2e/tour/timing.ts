import type { Page } from '@playwright/test';

/** Waits until the markup has not changed for two consecutive frames and `minDurationMs`. */
export function waitForStableDom(page: Page, minDurationMs = 0) {
  return page.evaluate(async (minDurationMs) => {
    const MIN_FRAME_COUNT = 2;
    let previousMarkup = document.body.innerHTML;
    let changeTimeMs = performance.now();
    let frameCount = 0;
    while (frameCount < MIN_FRAME_COUNT || performance.now() - changeTimeMs < minDurationMs) {
      // The safe-area provider reads new insets at the end of a CSS transition.
      document
        .getAnimations()
        .filter((animation) => animation instanceof CSSTransition)
        .forEach((transition) => transition.finish());
      // `onLayout` is called from a timeout that follows the frame.
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      const markup = document.body.innerHTML;
      frameCount += 1;
      if (markup !== previousMarkup) {
        previousMarkup = markup;
        changeTimeMs = performance.now();
        frameCount = 0;
      }
    }
  }, minDurationMs);
}

/**
 * From the next page load, drops every timeout of at least `minDelayMs`, so that a state which
 * such a timeout would end stays on the screen. Animations still run.
 */
export function disableLongTimeouts(page: Page, minDelayMs = 2000) {
  return page.addInitScript((minDelayMs) => {
    const setRealTimeout = window.setTimeout;
    window.setTimeout = (callback, delayMs, ...parameters) =>
      delayMs >= minDelayMs ? 0 : setRealTimeout(callback, delayMs, ...parameters);
  }, minDelayMs);
}
