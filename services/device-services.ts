import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';

import { deviceAccessibility } from './accessibility';
import { createExpoCameraService } from './camera/expo-camera-service';
import { systemClock } from './clock';
import { bundledCorpus } from './database/bundled-corpus';
import { createExpoSqlDriver } from './database/expo-sql-driver';
import { createSqlRepository } from './database/sql-repository';
import { createExpoFeedbackPlayer } from './feedback/expo-feedback-player';
import { createExpoHeadingSource } from './heading/expo-heading-source';
import type { Services } from './services';

export function createDeviceServices(): Services {
  return {
    repository: createSqlRepository(createExpoSqlDriver(), bundledCorpus),
    clock: systemClock,
    random: Math.random,
    createId: randomUUID,
    headingSource: createExpoHeadingSource(),
    camera: createExpoCameraService(),
    feedbackPlayer: createExpoFeedbackPlayer(),
    accessibility: deviceAccessibility,
    setSystemTheme: (theme) =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  };
}
