import { HUNT_WORD_COUNTS } from '@/lib/hunt/hunt-request';

import type { AppDriver } from '../app-driver';
import type { Scene } from '../scene';
import { disableLongTimeouts, waitForStableDom } from '../timing';

const [DEFAULT_WORD_COUNT] = HUNT_WORD_COUNTS;

async function startHunt(app: AppDriver, parameters: Record<string, string> = {}) {
  await app.openApp('/hunt', { camera: 'granted', ...parameters });
  await app.tapButton('hunt.start.begin');
}

/** Turns until a card is locked, and returns the button that collects it. */
async function lockNextCard({ page, t, tapButton }: AppDriver) {
  const name = new RegExp(t('hunt.live.collect', { headword: '.+' }));
  const collectButton = page.getByRole('button', { name });
  while (!(await collectButton.isVisible())) {
    await tapButton('hunt.live.turnRight');
    await waitForStableDom(page);
  }
  return collectButton;
}

async function collectNextCard(app: AppDriver) {
  await (await lockNextCard(app)).tap();
}

export const HUNT_SCENES: Scene[] = [
  {
    name: 'hunt ended without a word',
    async visitStates(app) {
      await app.openApp('/hunt');
      await app.capture('hunt-start', app.getHeading(app.t('hunt.title')));
      await app.capture('hunt-start-end', app.getText('hunt.start.privacy'));
      await app.tapRow('common.allEras');
      await app.capture('hunt-era-sheet', app.getButton('common.close'));
      await app.tapButton('common.close');
      await app.tapButton('hunt.start.allowAndBegin');
      await app.capture('hunt-live', app.getText('hunt.hints.sensors'));
      await app.tapButton('common.howToPlay');
      await app.capture('hunt-instructions', app.getButton('common.gotIt'));
      await app.tapButton('common.gotIt');
      await app.tapButton('hunt.live.end');
      await app.capture('hunt-leave-dialog', app.getText('hunt.leave.title'));
      await app.tapButton('hunt.leave.confirm');
      await app.capture('hunt-summary-empty', app.getText('hunt.summary.titles.empty'));
    },
  },
  {
    name: 'complete hunt without sensors',
    async visitStates(app) {
      await startHunt(app, { sensors: 'none' });
      await app.capture('hunt-no-sensors', app.getText('hunt.hints.manual'));
      await lockNextCard(app);
      await app.capture('hunt-card-locked', app.getText('hunt.hints.locked'));
      await collectNextCard(app);
      await app.capture('hunt-word-sheet', app.getButton('hunt.meaning.continue'));
      for (let foundCount = 1; foundCount < DEFAULT_WORD_COUNT; foundCount += 1) {
        await app.tapButton('hunt.meaning.continue');
        await collectNextCard(app);
      }
      await app.tapButton('hunt.meaning.finish');
      await app.capture('hunt-summary-complete', app.getText('hunt.summary.titles.complete'));
    },
  },
  {
    name: 'partial hunt with a screen reader',
    async visitStates(app) {
      await startHunt(app, { screenReader: 'on' });
      await app.capture('hunt-screen-reader', app.getButton('hunt.live.turnRight'));
      await collectNextCard(app);
      await app.tapButton('hunt.meaning.continue');
      await app.tapButton('hunt.live.end');
      await app.tapButton('hunt.leave.confirm');
      await app.capture('hunt-summary-partial', app.getText('hunt.summary.titles.partial'));
    },
  },
  {
    name: 'hunt waiting for hardware',
    async visitStates(app) {
      await disableLongTimeouts(app.page);
      await startHunt(app, { camera: 'busy' });
      await app.capture('hunt-camera-starting', app.getText('hunt.hints.camera'));
      await startHunt(app, { sensors: 'silent' });
      await app.capture('hunt-sensors-starting', app.getText('hunt.hints.starting'));
    },
  },
  {
    name: 'camera failures',
    async visitStates(app) {
      await app.openApp('/hunt', { camera: 'prompt-denied' });
      await app.tapButton('hunt.start.allowAndBegin');
      await app.capture('hunt-camera-denied', app.getButton('hunt.denied.askAgain'));
      await app.openApp('/hunt', { camera: 'denied' });
      await app.capture('hunt-camera-blocked', app.getButton('hunt.denied.openSettings'));
      await startHunt(app, { camera: 'failed' });
      await app.capture('hunt-camera-failed', app.getText('hunt.failed.title'));
    },
  },
];
