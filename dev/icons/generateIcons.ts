import path from 'node:path';

import { LOGO_PATHS } from '@/theme/logo';
import { BRAND_COLORS, PALETTES } from '@/theme/palettes';

import { launchBrowser } from '../../e2e/support/browser';

const IMAGE_SIZE = 1024;
const ASSETS_DIRECTORY = path.resolve(__dirname, '../../assets');
const ICON_BACKGROUND = `linear-gradient(135deg, ${BRAND_COLORS.green}, ${BRAND_COLORS.darkGreen})`;

const IMAGES = [
  { name: 'icon.png', logoSize: 700, color: BRAND_COLORS.paper, background: ICON_BACKGROUND },
  // Android masks an adaptive icon to the middle 66 of its 108 dp.
  { name: 'adaptive-icon.png', logoSize: 500, color: BRAND_COLORS.paper, background: 'none' },
  { name: 'splash-icon.png', logoSize: 760, color: PALETTES.light.accent, background: 'none' },
  { name: 'splash-icon-dark.png', logoSize: 760, color: PALETTES.dark.accent, background: 'none' },
];

/** Draws the app icon and the splash images from the logo's paths. */
async function generateIcons(): Promise<void> {
  const browser = await launchBrowser();
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { name, logoSize, color, background } of IMAGES) {
    await page.setContent(`
      <body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
        <svg width="${logoSize}" viewBox="0 0 48 48" fill="${color}">
          ${LOGO_PATHS.map((logoPath) => `<path d="${logoPath}"/>`).join('')}
        </svg>
      </body>`);
    await page.screenshot({
      path: path.join(ASSETS_DIRECTORY, name),
      omitBackground: background === 'none',
    });
  }
  await browser.close();
}

void generateIcons();
