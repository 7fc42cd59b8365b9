import { randomUUID } from 'expo-crypto';

import { createSeededRandom } from '@/lib/random';
import { systemClock } from '@/services/clock';
import { bundledCorpus } from '@/services/database/bundled-corpus';
import { createExpoSqlDriver } from '@/services/database/expo-sql-driver';
import { createSqlRepository } from '@/services/database/sql-repository';
import { createExpoFeedbackPlayer } from '@/services/feedback/expo-feedback-player';
import type { Services } from '@/services/services';

import { createBrowserAccessibility } from './browser-accessibility';
import { simulateDatabaseState } from './database/database-states';
import { createHuntStandIns } from './hunt/hunt-stand-ins';
import { createSampleRepository } from './samples/sample-progress';

/**
 * Creates the services of the browser preview. The `seed` query parameter makes the games
 * repeatable, `sample` replaces the stored progress with a sample, and `database` selects a storage
 * fault.
 */
export function createBrowserServices(): Services {
  const url = new URL(window.location.href);
  const seed = url.searchParams.get('seed');
  const sampleName = url.searchParams.get('sample');
  const driver = createExpoSqlDriver();
  const appDriver = simulateDatabaseState(driver, url.searchParams.get('database') ?? 'available');
  const services: Services = {
    ...createHuntStandIns(),
    repository: createSqlRepository(appDriver, bundledCorpus),
    clock: systemClock,
    random: seed === null ? Math.random : createSeededRandom(Number(seed)),
    createId: randomUUID,
    feedbackPlayer: createExpoFeedbackPlayer(),
    accessibility: createBrowserAccessibility(url.searchParams),
    setSystemTheme(theme) {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
  };
  if (sampleName === null) {
    return services;
  }
  // Without the parameter, a reload keeps the progress made on top of the sample.
  url.searchParams.delete('sample');
  window.history.replaceState(null, '', url);
  return { ...services, repository: createSampleRepository(services, driver, sampleName) };
}
