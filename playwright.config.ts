import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './testing/chromium';

export default defineConfig({
  // Software rendering takes every core that it finds.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { launchOptions: chromiumOptions(), viewport: { width: 390, height: 844 } },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'faults', testDir: 'faults' },
  ],
});
