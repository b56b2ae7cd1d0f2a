import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { pointAtEmulators, portOffset } from '@/dev/emulatorEnv';
import { appUrl } from '@/dev/emulators';
import { chromiumLaunchOptions } from '@/dev/launcher/chromium';

pointAtEmulators();

// A run empties its output folder first, so each has its own. Workers inherit the name.
process.env.HOUSELIGHTS_E2E_OUTPUT ??= `test-results/e2e-${process.pid}`;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.ts',
  outputDir: process.env.HOUSELIGHTS_E2E_OUTPUT,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  // The emulators need the other cores.
  workers: Math.max(2, Math.floor(availableParallelism() * 0.75)),
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: appUrl(portOffset()),
    browserName: 'chromium',
    launchOptions: chromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-US',
    screenshot: 'only-on-failure',
  },
});
