import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { getChromiumOptions } from './chromium';

/** Android masks an adaptive icon to the central two thirds of its canvas. */
const ADAPTIVE_CSS = 'svg { scale: 0.7 }';

/** Android 12 and later mask the splash image to a circle. */
const SPLASH_CSS = 'svg { border-radius: 50% }';

const DARK_CSS = `
  [fill='#DCE9FD'] { fill: #111c3d } [fill='#EEF5FF'] { fill: #1a2952 } [fill='#FFCF94'] { fill: #e9be88 }
  [fill='#8DB2F2'] { fill: #25438c } [fill='#5A8BE8'] { fill: #2f58b5 }`;

const IMAGES = [
  { path: 'assets/icon.png', size: 1024, css: '' },
  { path: 'assets/adaptive-icon.png', size: 1024, css: ADAPTIVE_CSS },
  {
    path: 'assets/monochrome-icon.png',
    size: 1024,
    css: `${ADAPTIVE_CSS} #scenery { display: none } svg { filter: brightness(0) }`,
  },
  { path: 'assets/splash-light.png', size: 512, css: SPLASH_CSS },
  { path: 'assets/splash-dark.png', size: 512, css: SPLASH_CSS + DARK_CSS },
  { path: 'dev/public/splash.png', size: 336, css: SPLASH_CSS },
];

/** Renders each of IMAGES from assets/icon.svg. */
async function generateIcons(): Promise<void> {
  const svg = readFileSync('assets/icon.svg', 'utf8');
  const browser = await chromium.launch(getChromiumOptions());
  for (const { path, size, css } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block; width: 100vw; height: 100vh } ${css}</style>${svg}`,
    );
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

generateIcons();
