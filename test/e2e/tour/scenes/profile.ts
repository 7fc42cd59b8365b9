import type { Scene } from '../scene';

export const PROFILE_SCENES: Scene[] = [
  {
    name: 'profile of a new user',
    async visitStates(app) {
      await app.openApp('/profile');
      await app.capture('profile-fresh', app.getHeading(app.t('common.tabs.profile')));
      await app.capture('profile-fresh-end', app.getText('profile.allSettings'));
    },
  },
  {
    name: 'profile and settings',
    async visitStates(app) {
      await app.openApp('/profile', { sample: 'mid-story' });
      await app.capture('profile', app.getHeading(app.t('common.tabs.profile')));
      await app.capture('profile-end', app.getText('profile.allSettings'));
      await app.tapRow('profile.allSettings');
      await app.capture('settings', app.getButton('common.back'));
      await app.tapRow('settings.language.title');
      await app.capture('language-sheet', app.getButton('common.close'));
      await app.tapButton('common.close');
      await app.tapRow('settings.reset.action');
      await app.capture('reset-dialog', app.getText('settings.reset.title'));
      await app.page.getByRole('switch').tap();
      await app.fillTextField(app.t('common.confirmationWord'));
      await app.capture('reset-confirmed', app.getButton('settings.reset.confirm'));
      await app.tapButton('settings.reset.confirm');
      await app.capture('reset-done', app.getText('settings.reset.doneTitle'));
    },
  },
  {
    name: 'about pages',
    async visitStates(app) {
      await app.openApp('/about');
      await app.capture('about', app.getText('about.tagline'));
      await app.capture('about-end', app.getText('about.licenses.hint'));
      for (const pageName of ['letters', 'privacy', 'sources']) {
        await app.tapRow(`about.${pageName}.title`);
        await app.capture(`about-${pageName}`, app.getHeading(app.t(`about.${pageName}.title`)));
        await app.tapButton('common.back');
      }
      await app.tapRow('about.licenses.title');
      await app.capture('about-licenses', app.getText('about.licenses.sections.artwork'));
      await app.getButtonWithText('Ponomar').tap();
      await app.capture('about-license-sheet', app.getButton('common.close'));
    },
  },
];
