import type { ThemePreference } from '@/lib/progress/types';
import type { RandomSource } from '@/lib/random';

import type { AccessibilityService } from './accessibility';
import type { CameraService } from './camera/camera-service';
import type { Clock } from './clock';
import type { Repository } from './database/repository';
import type { FeedbackPlayer } from './feedback/feedback-player';
import type { HeadingSource } from './heading/heading-source';

/** The services that the stores use. */
export interface StoreServices {
  repository: Repository;
  clock: Clock;
  random: RandomSource;
  createId: () => string;
}

/** Every device capability that the app uses. An entry point passes them to `AppRoot`. */
export interface Services extends StoreServices {
  headingSource: HeadingSource;
  camera: CameraService;
  feedbackPlayer: FeedbackPlayer;
  accessibility: AccessibilityService;
  /** Applies `theme` to what the system draws, such as the keyboard and the navigation bar. */
  setSystemTheme: (theme: ThemePreference) => void;
}
