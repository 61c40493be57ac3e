import { chromium, type FullConfig } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const SCREENSHOT_DIRECTORY = 'screenshots';

/** Assembles the screenshots of each variant into numbered contact sheets. */
export default async function writeContactSheets({ projects }: FullConfig) {
  const browser = await chromium.launch(projects[0].use.launchOptions);
  const page = await browser.newPage({ viewport: { width: 2000, height: 300 } });
  const variants = readdirSync(SCREENSHOT_DIRECTORY, { withFileTypes: true }).filter((entry) =>
    entry.isDirectory(),
  );

  for (const { name } of variants) {
    const columnCount = name === 'landscape' ? 3 : 6;
    const directory = path.join(SCREENSHOT_DIRECTORY, name);
    const figures = readdirSync(directory).map((fileName) => {
      const base64 = readFileSync(path.join(directory, fileName), 'base64');
      return `<div><img width="100%" src="data:image/png;base64,${base64}">${path.parse(fileName).name}</div>`;
    });
    for (let sheetNumber = 1; figures.length > 0; sheetNumber += 1) {
      await page.setContent(`
        <body style="display: grid; grid-template-columns: repeat(${columnCount}, 1fr); gap: 12px;
          background: #c9c6bd; font: 16px sans-serif; text-align: center">
          ${figures.splice(0, 12).join('')}
        </body>`);
      await page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, `${name}-${sheetNumber}.png`),
        fullPage: true,
      });
    }
  }
  await browser.close();
}
