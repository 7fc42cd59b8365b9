import { AccessibilityInfo, type HostInstance, PixelRatio } from 'react-native';

export interface AccessibilityService {
  isScreenReaderEnabled: () => Promise<boolean>;
  /** Speaks `message` after the screen reader's current speech. */
  announceMessage: (message: string) => void;
  /** Moves the screen reader's focus to `element`. */
  focusElement: (element: HostInstance) => void;
  /** Returns the system text size as a multiple of the default. */
  getFontScale: () => number;
}

export const deviceAccessibility: AccessibilityService = {
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  announceMessage: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  focusElement: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
  getFontScale: () => PixelRatio.getFontScale(),
};
