// Redraws the app's icons: CHROME_PATH=/path/to/chromium node mobile/assets/draw.mjs
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const AMBER = '#F59E0B';
const SLATE = '#0F172A';

const picture = ({ ground, corner = 0, scale }) => `
  <svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">
    <rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${ground}" />
    <g transform="scale(${scale}) rotate(-45) translate(-3 0)" fill="none" stroke="${SLATE}"
       stroke-width="8" stroke-linecap="round" stroke-linejoin="round">
      <circle cx="20" r="14" />
      <path d="M6 0H-33V13M-19 0V10" />
    </g>
  </svg>`;

const icons = [
  { file: 'icon.png', size: 1024, ground: AMBER, scale: 0.95 },
  // Android masks all but the middle 61% of an adaptive icon.
  { file: 'adaptive-icon.png', size: 1024, ground: 'none', scale: 0.64 },
  { file: 'favicon.png', size: 96, ground: AMBER, corner: 22, scale: 1.1 },
  { file: '../public/touch-icon.png', size: 512, ground: AMBER, scale: 0.95 },
];

const browser = await chromium.launch({ executablePath: process.env.CHROME_PATH });
for (const { file, size, ...look } of icons) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(picture(look));
  await page.screenshot({
    path: fileURLToPath(new URL(file, import.meta.url)),
    omitBackground: true,
  });
}
await browser.close();
