import { join } from 'node:path';

import { chromium } from '@playwright/test';
import { chromiumLaunchOptions } from '@test/browser/chromium';

import brand from '../assets/brand.json';

// A sheet with a folded corner, two lines and a tick, and three sparks for the "뚝딱". It is one colour
// with holes, so that Android can tint it for a themed icon. Centred on 0,0.
const mark = `
  <mask id="holes" maskUnits="userSpaceOnUse" x="-50" y="-50" width="100" height="100">
    <rect x="-50" y="-50" width="100" height="100" fill="white"/>
    <g fill="none" stroke="black" stroke-linecap="round" stroke-linejoin="round">
      <path d="M9 -33V-20a5 5 0 0 0 5 5H27" stroke-width="2.6"/>
      <path d="M-13 -15H0M-13 -5H13" stroke-width="4"/>
      <path d="M-11 13.5l8 8 14.5-14.5" stroke-width="5.5"/>
    </g>
  </mask>
  <path mask="url(#holes)" fill="${brand.green}"
    d="M-17 -31H8.5a4 4 0 0 1 2.8 1.2L22.8 -18.3a4 4 0 0 1 1.2 2.8V25a7 7 0 0 1 -7 7H-17a7 7 0 0 1 -7 -7V-24a7 7 0 0 1 7 -7Z"/>`;

const sparks = `<path d="M-30.5 -25.5l-5.5 -1M-27.5 -33l-4.2 -4.2M-20 -37.5l-1 -5.5" fill="none"
  stroke="${brand.green}" stroke-width="3.2" stroke-linecap="round"/>`;

/** `span` is how much of the drawing the square shows. Android's masks keep only a middle circle. */
const pictures = [
  { file: 'assets/icon.png', pixels: 1024, span: 108, drawing: mark + sparks, opaque: true },
  { file: 'assets/adaptive-icon.png', pixels: 1024, span: 172, drawing: mark + sparks, opaque: false },
  { file: 'assets/splash.png', pixels: 1024, span: 124, drawing: mark + sparks, opaque: false },
  { file: 'assets/favicon.png', pixels: 96, span: 76, drawing: mark, opaque: true },
  { file: 'public/icons/192.png', pixels: 192, span: 108, drawing: mark + sparks, opaque: true },
  { file: 'public/icons/512.png', pixels: 512, span: 108, drawing: mark + sparks, opaque: true },
  { file: 'public/icons/maskable.png', pixels: 512, span: 132, drawing: mark + sparks, opaque: true },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions());
  try {
    for (const { file, pixels, span, drawing, opaque } of pictures) {
      const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
      await page.setContent(`<body style="margin:0;background:${opaque ? brand.page : 'none'}">
        <svg style="display:block" viewBox="${-span / 2} ${-span / 2} ${span} ${span}">${drawing}</svg>`);
      await page.screenshot({ path: join(__dirname, '..', file), omitBackground: !opaque });
    }
  } finally {
    await browser.close();
  }
}

void drawIcons();
