import { test as base, type CDPSession, expect, type Page } from '@playwright/test';

/** Window sizes in dp, with the safe-area insets of a typical device of that size. */
export const DEVICES = {
  smallPhone: { viewport: { width: 320, height: 568 }, insets: { top: 20 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  phoneLandscape: {
    viewport: { width: 844, height: 390 },
    insets: { left: 47, right: 47, bottom: 21 },
  },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  tabletLandscape: { viewport: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 } },
};

export type DeviceName = keyof typeof DEVICES;

const cdpSessions = new WeakMap<Page, CDPSession>();

/** Resizes the window, as a rotation does. */
export async function emulateDevice(page: Page, deviceName: DeviceName) {
  const { viewport, insets } = DEVICES[deviceName];
  await cdpSessions.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
}

/** Starts on a phone, and fails the test on a console error or a request that leaves localhost. */
export const test = base.extend<{ expectedError?: string }>({
  /** Part of the message of an error that the test causes on purpose. */
  expectedError: [undefined, { option: true }],
  page: async ({ page, expectedError }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
    page.on('console', (message) => {
      const isExpected = expectedError !== undefined && message.text().includes(expectedError);
      if (message.type() === 'error' && !isExpected) {
        problems.push(`Console error: ${message.text()}`);
      }
    });
    await page.context().route(
      (url) => url.hostname !== 'localhost',
      (route) => {
        problems.push(`External request: ${route.request().url()}`);
        return route.abort();
      },
    );
    cdpSessions.set(page, await page.context().newCDPSession(page));
    await emulateDevice(page, 'phone');
    await runTest(page);
    expect(problems).toEqual([]);
  },
});
