import { defineConfig } from '@playwright/test';

/** Playwright only runs these tests. The browser is the system's WebKitGTK, driven over WebDriver. */
export default defineConfig({
  outputDir: '../../test-results/webkit',
  // Windows on one display would take the keyboard from each other.
  workers: 1,
  // On a busy machine, WebKitGTK now and then hangs as it starts. A retry starts another.
  retries: 1,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'dot',
});
