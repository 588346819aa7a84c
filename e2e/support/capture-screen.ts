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
    // A component that renders for the resize can miss a theme change in the same frame.
    await waitForRendering(page);
    for (const colorScheme of ['dark', 'light']) {
      await setColorScheme(page, colorScheme);
      await waitForRendering(page);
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

async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction((color) => {
    const { backgroundColor } = Object.assign(document.createElement('div').style, { backgroundColor: color });
    return [...document.querySelectorAll('div')].some((div) => div.style.backgroundColor === backgroundColor);
  }, PALETTES[colorScheme].background);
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
