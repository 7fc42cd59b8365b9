import { defineConfig } from '@playwright/test';
import which from 'which';

const PREVIEW_PORT = 8090;

function findChromiumExecutable(): string {
  const command = process.env.CHROMIUM_PATH ?? 'chromium';
  const executablePath = which.sync(command, { nothrow: true });
  if (executablePath === null) {
    throw new Error(
      `Executable "${command}" was not found. Put chromium on PATH, or set CHROMIUM_PATH to a Chromium or Chrome executable.`,
    );
  }
  return executablePath;
}

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'ru-RU',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumExecutable(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        '--no-first-run',
      ],
    },
  },
  webServer: {
    // `--single` serves index.html for every route; `expo serve` answers a reloaded route with 404.
    command: `npm run export:preview && npx sirv dev/dist --single --quiet --port ${PREVIEW_PORT}`,
    port: PREVIEW_PORT,
    timeout: 600_000,
  },
});
