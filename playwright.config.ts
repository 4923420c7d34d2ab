import { join } from 'node:path';
import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './dev/chromium.ts';
import { WEB_URL } from './dev/expo.ts';
import { STACK_FOLDER } from './dev/scratch-stack.ts';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/serve-app.ts',
  outputDir: join(STACK_FOLDER, 'results'),
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    baseURL: WEB_URL,
    launchOptions: launchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
