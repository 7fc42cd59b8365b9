import { SLOW_STATEMENT_LATENCY_MS } from '@/dev/database/database-states';

import type { Scene } from '../scene';
import { disableLongTimeouts } from '../timing';

const UNKNOWN_WORD_ID = 'unknown-word';

export const ERROR_SCENES: Scene[] = [
  {
    name: 'slow launch',
    async visitStates(app) {
      await disableLongTimeouts(app.page, SLOW_STATEMENT_LATENCY_MS);
      await app.openApp('/', { database: 'slow' });
      await app.capture('launch-loading', app.page.getByLabel(app.t('common.loading')));
    },
  },
  {
    name: 'launch failures',
    async visitStates(app) {
      for (const database of ['unavailable', 'newer-schema', 'corrupt']) {
        await app.openApp('/', { database });
        await app.capture(`launch-${database}`, app.getText(`errors.launch.${database}.title`));
      }
      await app.tapButton('errors.showDetails');
      await app.capture('launch-error-details', app.page.getByText('malformed'));
      await app.tapButton('errors.erase.action');
      await app.capture('launch-erase-dialog', app.getText('errors.erase.title'));
      await app.fillTextField(app.t('common.confirmationWord'));
      await app.tapButton('errors.erase.confirm');
      await app.getButton('story.map.start').waitFor();
    },
  },
  {
    name: 'write failure',
    async visitStates(app) {
      await app.openApp('/settings', { database: 'failing-writes' });
      await app.page.getByRole('switch').first().tap();
      await app.capture('write-failure-dialog', app.getText('errors.write.title'));
    },
  },
  {
    name: 'render error',
    expectedError: UNKNOWN_WORD_ID,
    async visitStates(app) {
      await app.openApp(`/word/${UNKNOWN_WORD_ID}`);
      await app.capture('render-error', app.getText('errors.render.title'));
    },
  },
];
