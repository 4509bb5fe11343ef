import { defineConfig } from '@playwright/test';
import { CHROMIUM_PATH } from './scripts/chromium';

const PORT = Number(process.env.PORT ?? 8765);

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // Only offline.spec.ts wants the worker, which copies the whole app at each first visit.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: CHROMIUM_PATH },
  },
  webServer: {
    command: `serve --single dist --listen tcp://127.0.0.1:${PORT} --no-clipboard --no-request-logging`,
    env: { NO_UPDATE_CHECK: '1' },
    port: PORT,
  },
});
