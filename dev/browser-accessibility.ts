import type { AccessibilityService } from '@/services/accessibility';

/** Takes the screen reader state and the text size from the `screenReader` and `fontScale` parameters. */
export function createBrowserAccessibility(query: URLSearchParams): AccessibilityService {
  const isScreenReaderEnabled = query.get('screenReader') === 'on';
  return {
    isScreenReaderEnabled: () => Promise.resolve(isScreenReaderEnabled),
    announceMessage(message) {
      if (isScreenReaderEnabled) {
        console.info('Screen reader announcement:', message);
      }
    },
    focusElement(element) {
      if (isScreenReaderEnabled) {
        console.info('Screen reader focus:', element);
      }
    },
    getFontScale: () => Number(query.get('fontScale') ?? 1),
  };
}
