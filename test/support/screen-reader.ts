import { AccessibilityInfo } from 'react-native';

export function getLastAnnouncement() {
  return jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.lastCall?.[0];
}
