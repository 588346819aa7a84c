import { expect, it } from '@jest/globals';
import { applyBold, applyLinePrefix, insertImage, isAllowedLink, isOwnMediaUrl } from '@/lib/articles/markdown';
import { FIGURE_URL } from '../factories/articles';

it.each([
  ['https://example.com', true],
  ['HTTP://example.com', true],
  ['mailto:office@ridgecap.example', true],
  ['tel:112', true],
  ['javascript:void(0)', false],
  ['file:///photo.jpg', false],
  ['ridgecap://profile', false],
  ['//example.com', false],
])('isAllowedLink(%s) is %s', (url, isAllowed) => {
  expect(isAllowedLink(url)).toBe(isAllowed);
});

it.each([
  [FIGURE_URL, true],
  [`https://example.com${FIGURE_URL}`, false],
  [`${FIGURE_URL}/../../me`, false],
  ['data:image/png;base64,AAAA', false],
])('isOwnMediaUrl(%s) is %s', (url, isOwn) => {
  expect(isOwnMediaUrl(url)).toBe(isOwn);
});

it.each([
  [{ start: 0, end: 5 }, '**Stop** work'],
  [{ start: 9, end: 9 }, 'Stop work**bold**'],
])('applyBold for the selection %j gives %j', (selection, expectedText) => {
  expect(applyBold('Stop work', selection)).toBe(expectedText);
});

it.each([
  [{ start: 0, end: 0 }, '- One\n## Two\nThree'],
  [{ start: 8, end: 13 }, 'One\n- Two\n- Three'],
])('applyLinePrefix for the selection %j gives %j', (selection, expectedText) => {
  expect(applyLinePrefix('One\n## Two\nThree', selection, '- ')).toBe(expectedText);
});

it('insertImage adds a paragraph after the selection', () => {
  expect(insertImage('One Two', { start: 0, end: 3 }, FIGURE_URL)).toBe(`One\n\n![Picture](${FIGURE_URL})\n\nTwo`);
});
