import type { Size } from '../../src/ui/layout';
import { advanceFrame } from '../support/clock';
import { test as appTest } from '../support/fixtures';
import { setRasterizing } from '../support/rasterizing';
import { SCREENSHOT_DIRECTORY } from './contactSheets';

/** Long enough for every entrance animation and recorder move to end. */
const SETTLE_MS = 1400;

function getSafeAreaInsets({ width, height }: Size) {
  if (width > height) return { left: 47, right: 47, bottom: 21 };
  return width === 390 ? { top: 47, bottom: 34 } : { top: 20 };
}

interface ScreenshotRecorder {
  /** For a page whose clock runs. */
  captureScreen(name: string): Promise<void>;
  /** For a page whose clock is paused and whose draw calls are stubbed. It lets one frame pass. */
  captureFrame(name: string, advanceOneFrame?: () => Promise<void>): Promise<void>;
}

export const test = appTest.extend<{ recorder: ScreenshotRecorder }>({
  async recorder({ page, viewport }, provideFixture, { project }) {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: getSafeAreaInsets(viewport),
    });
    const saveScreenshot = (name: string) =>
      page.screenshot({
        path: `${SCREENSHOT_DIRECTORY}/${project.name}/${name}.png`,
        style: '#store-controls { display: none !important }',
      });

    await provideFixture({
      async captureScreen(name) {
        await page.waitForTimeout(SETTLE_MS);
        await saveScreenshot(name);
      },
      async captureFrame(name, advanceOneFrame = () => advanceFrame(page)) {
        await setRasterizing(page, true);
        await advanceOneFrame();
        await saveScreenshot(name);
        await setRasterizing(page, false);
      },
    });
  },
});
