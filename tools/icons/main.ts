// Draws the app's icons: npx tsx tools/icons/main.ts
import { chromium } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { palettes } from '../../src/ui/tokens';
import { findProgram } from '../setup/find-program';

const { signal, ink, record } = palettes.light;

/** Speech that runs into the Record disc, on a square of 100. */
function mark(scale: number, barColor: string, discColor: string): string {
  const bars = [18, 52, 34].map((height, index) => {
    return `<rect x="${13 + index * 12}" y="${50 - height / 2}" width="8" height="${height}" fill="${barColor}"/>`;
  });
  const shift = 50 * (1 - scale);
  const disc = `<circle cx="69" cy="50" r="19" fill="${discColor}"/>`;
  return `<g transform="translate(${shift} ${shift}) scale(${scale})">${bars.join('')}${disc}</g>`;
}

const svg = (content: string) => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${content}</svg>`;
const onGround = (scale: number) => svg(`<rect width="100" height="100" fill="${signal}"/>${mark(scale, ink, record)}`);

// Android shows only the middle 61% of an adaptive icon for certain.
const pictures: [path: string, size: number, source: string][] = [
  ['assets/icon.png', 1024, onGround(0.9)],
  ['assets/adaptive-icon.png', 1024, svg(mark(0.62, ink, record))],
  ['assets/monochrome-icon.png', 1024, svg(mark(0.62, 'white', 'white'))],
  ['assets/notification-icon.png', 96, svg(mark(1.2, 'white', 'white'))],
  ['public/icon-192.png', 192, onGround(0.85)],
  ['public/icon-512.png', 512, onGround(0.85)],
];

async function drawIcons(): Promise<void> {
  writeFileSync('public/icon.svg', `${onGround(1)}\n`);
  const browser = await chromium.launch({ executablePath: findProgram('chromium') });
  const page = await browser.newPage();
  for (const [path, size, source] of pictures) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${source}`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
