import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { PALETTES } from '../../constants/theme';
import { scaleText } from './scale-text';

const VIEWPORTS = { large: { width: 390, height: 844 }, small: { width: 320, height: 568 } };

/**
 * Saves the screen under screenshots/ in both themes, at both sizes and with 200% text.
 * Fails on a serious accessibility violation.
 */
export async function captureScreen(page, name, { isLoading = false } = {}) {
  if (!isLoading) await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);

  for (const [sizeName, viewport] of Object.entries(VIEWPORTS).reverse()) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light']) {
      await setColorScheme(page, colorScheme);
      await page.screenshot({ path: `screenshots/${name}.${colorScheme}-${sizeName}.png` });
    }
  }

  // These rules concern the keyboard and the document of a web page, which the phone app does not have.
  const { violations } = await new AxeBuilder({ page })
    .disableRules(['scrollable-region-focusable', 'document-title', 'aria-hidden-focus'])
    .analyze();
  const seriousViolations = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect.soft(seriousViolations.map(({ id, nodes }) => `${name}: ${id}: ${nodes[0].html}`)).toEqual([]);

  await scaleText(page, 2);
  await waitForRendering(page);
  await page.screenshot({ path: `screenshots/${name}.light-text200.png` });
  await scaleText(page, 1);
  await waitForRendering(page);
}

/** The preview sometimes misses a media query change that coincides with a render, so the switch is repeated. */
function setColorScheme(page, colorScheme) {
  return expect(async () => {
    for (const scheme of [colorScheme === 'dark' ? 'light' : 'dark', colorScheme]) {
      await page.emulateMedia({ colorScheme: scheme });
      await waitForRendering(page);
    }
    expect(await hasBackgroundColor(page, PALETTES[colorScheme].background)).toBe(true);
  }).toPass({ timeout: 20_000 });
}

function hasBackgroundColor(page, color) {
  return page.evaluate((color) => {
    const { backgroundColor } = Object.assign(document.createElement('div').style, { backgroundColor: color });
    return [...document.querySelectorAll('div')].some((div) => div.style.backgroundColor === backgroundColor);
  }, color);
}

function waitForRendering(page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    for (let frameIndex = 0; frameIndex < 6; frameIndex++) await new Promise(requestAnimationFrame);
    await Promise.allSettled(
      [...document.images]
        .filter((image) => image.checkVisibility())
        .map((image) => image.loading === 'lazy' || image.decode()),
    );
  });
}
