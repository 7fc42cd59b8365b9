import type { Page } from '@playwright/test';

/**
 * Describes the page if it scrolls sideways, and each visible text or control that crosses a side
 * of the window. The content of horizontal scrollers and the hunt's cards are exempt.
 */
export function findHorizontalOverflow(page: Page) {
  return page.evaluate(() => {
    const TOLERANCE_PX = 1;
    const TEXTS_AND_CONTROLS = '[dir="auto"], [tabindex="0"], button, input, textarea';
    const { clientWidth: windowWidth, scrollWidth: pageWidth } = document.documentElement;

    const isInHorizontalScroller = ({ parentElement }: Element) =>
      parentElement !== null &&
      (['auto', 'scroll'].includes(getComputedStyle(parentElement).overflowX) ||
        isInHorizontalScroller(parentElement));
    const isExempt = (element: Element) =>
      !element.checkVisibility({ visibilityProperty: true }) ||
      isInHorizontalScroller(element) ||
      element.closest('[data-testid^="hunt-card"]') !== null;

    const faults = pageWidth > windowWidth ? [`The page is ${pageWidth} px wide`] : [];
    for (const element of document.querySelectorAll(TEXTS_AND_CONTROLS)) {
      const { left, right } = element.getBoundingClientRect();
      if (Math.max(-left, right - windowWidth) > TOLERANCE_PX && !isExempt(element)) {
        const name = element.ariaLabel ?? element.textContent;
        faults.push(`"${name}" spans ${Math.round(left)} to ${Math.round(right)} px`);
      }
    }
    return faults;
  });
}
