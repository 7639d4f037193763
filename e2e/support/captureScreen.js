import path from 'node:path';
import {expect} from '@playwright/test';
import {findSeriousViolations} from './findSeriousViolations';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

// Longer than the app's animations, and than the layout that follows a resize.
const SETTLE_DURATION_MS = 300;

const REGULAR_PHONE = {width: 390, height: 844};
const SMALL_PHONE = {width: 320, height: 568};

// The browser has no system font scale, so text elements are zoomed.
const LARGE_TEXT_CSS =
  'div[dir="auto"], h1[dir="auto"] {zoom: 1.3} input {font-size: 20.8px !important}';

const VARIANTS = [
  {name: 'dark-320', colorScheme: 'dark', viewport: SMALL_PHONE},
  {name: 'dark-390', colorScheme: 'dark', viewport: REGULAR_PHONE, isScanned: true},
  {name: 'light-320', colorScheme: 'light', viewport: SMALL_PHONE},
  {name: 'large-text', colorScheme: 'light', viewport: REGULAR_PHONE, css: LARGE_TEXT_CSS},
  {name: 'light-390', colorScheme: 'light', viewport: REGULAR_PHONE, isScanned: true},
];

/**
 * Saves the current screen in each variant, and fails on a serious accessibility violation.
 * `fullHeight` adds an image of that height, for a screen that scrolls.
 */
export const captureScreen = async (page, sceneName, {fullHeight} = {}) => {
  const fullVariant = {
    name: 'full',
    colorScheme: 'light',
    viewport: {...REGULAR_PHONE, height: fullHeight},
  };

  for (const variant of fullHeight ? [fullVariant, ...VARIANTS] : VARIANTS) {
    await page.emulateMedia({colorScheme: variant.colorScheme});
    await page.setViewportSize(variant.viewport);
    const styleTag = variant.css && (await page.addStyleTag({content: variant.css}));
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await page.screenshot({path: path.join(OUTPUT_DIRECTORY, `${sceneName}.${variant.name}.png`)});
    await styleTag?.evaluate(element => element.remove());
    if (variant.isScanned) {
      expect.soft(await findSeriousViolations(page), `${sceneName}.${variant.name}`).toEqual([]);
    }
  }
};
