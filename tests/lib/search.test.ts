import { expect, it } from '@jest/globals';
import { createSearch } from '@/lib/search';

const RECORDS = [
  { name: 'Échelle & Fils', phone: '+33 6 39 98 00 12' },
  { name: '100% Toiture', phone: '+33 6 39 98 00 13' },
];

it.each([
  ['echelle', ['Échelle & Fils']],
  ['fils ECHELLE', ['Échelle & Fils']],
  ['toitre', ['100% Toiture']],
  ['0639980012', ['Échelle & Fils']],
  ['0639980014', []],
  ['%', ['100% Toiture']],
  ['_', []],
  [' ', ['Échelle & Fils', '100% Toiture']],
])('for "%s" finds %j', (query, expectedNames) => {
  const searchRecords = createSearch(RECORDS, ({ name, phone }) => [name, phone]);
  expect(searchRecords(query).map(({ name }) => name)).toEqual(expectedNames);
});
