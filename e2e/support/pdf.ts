import { readFile, writeFile } from 'node:fs/promises';
import { test } from '@playwright/test';

/**
 * Prints the HTML that the preview shares in the place of a PDF, and returns the text of each page.
 * The PDF stays in the test's output directory as `document.pdf`.
 */
export async function printSharedDocument(page, download) {
  const printPage = await page.context().newPage();
  await printPage.setContent(await readFile(await download.path(), 'utf8'));
  const pdf = await printPage.pdf({ preferCSSPageSize: true });
  await printPage.close();
  await writeFile(test.info().outputPath('document.pdf'), pdf);

  const { extractText } = await import('unpdf');
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}
