import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import playwrightConfig from '../../playwright.config';

const symbol = readFileSync('assets/icons/symbol.svg', 'utf8');

function drawSymbol(scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${symbol}</g>`;
}

function drawSign(cornerRadius: number): string {
  return `
    <linearGradient id="enamel" x2="0" y2="1">
      <stop stop-color="#1F70E6"/><stop offset="0.7" stop-color="#0B57C9"/>
    </linearGradient>
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#enamel)"/>
    <rect x="7" y="7" width="86" height="86" rx="16" fill="none" stroke="#fff" stroke-width="2.2"/>
    ${drawSymbol(0.88)}`;
}

const ICONS = {
  icon: drawSign(0),
  splash: drawSign(22),
  // Android masks an adaptive icon, and guarantees only the middle 61% of it.
  adaptiveIcon: drawSymbol(0.6),
};

async function writeIcons(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const [name, content] of Object.entries(ICONS)) {
    await page.setContent(`<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">${content}</svg>`);
    await page.screenshot({ path: `assets/icons/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void writeIcons();
