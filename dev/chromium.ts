import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'Europe/London',
};

const onPath = (name: string) =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .map((folder) => join(folder, name))
    .find(existsSync);

const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  NAMES.map(onPath).find(Boolean) ??
  [chromium.executablePath()].find(existsSync);

export function installChromiumIfMissing(): void {
  if (findChromium()) return;
  const canUseApt = process.getuid?.() === 0 && onPath('apt-get');
  const command = canUseApt
    ? 'apt-get update && apt-get install -y --no-install-recommends chromium fonts-liberation fonts-noto-color-emoji'
    : 'npx playwright install chromium';
  execSync(command, { stdio: 'inherit' });
}

export const launchOptions = (): LaunchOptions => ({
  executablePath: findChromium(),
  args: ['--disable-gpu'],
});
