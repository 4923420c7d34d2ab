// Draws the app's icons from mobile/assets/mark.svg: `npx tsx dev/draw-icons.ts`.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { launchOptions } from './chromium.ts';

const ASSETS = join(import.meta.dirname, '../mobile/assets');
const GROUND = 'background: linear-gradient(135deg, #0f172a, #1e3a8a)';

const ICONS = [
  { name: 'icon', pixels: 1024, markPercent: 64, style: GROUND },
  // Android may crop all but a central circle of 61%.
  { name: 'adaptive-icon', pixels: 1024, markPercent: 46, style: '' },
  { name: 'splash-icon', pixels: 512, markPercent: 100, style: '' },
  { name: 'favicon', pixels: 192, markPercent: 72, style: `${GROUND}; border-radius: 22%` },
  // Android draws a notification's icon from its outline alone.
  { name: 'notification-icon', pixels: 96, markPercent: 92, style: 'filter: brightness(0) invert(1)' },
];

const mark = readFileSync(join(ASSETS, 'mark.svg'), 'utf8');
const browser = await chromium.launch(launchOptions());
for (const { name, pixels, markPercent, style } of ICONS) {
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
  await page.setContent(`
    <div style="position: fixed; inset: 0; display: grid; place-items: center; ${style}">
      <div style="display: flex; width: ${markPercent}%">${mark}</div>
    </div>`);
  await page.screenshot({ path: join(ASSETS, `${name}.png`), omitBackground: true });
}
await browser.close();
