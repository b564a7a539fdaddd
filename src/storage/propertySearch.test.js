import fc from 'fast-check';
import { generateProperties } from '../../test/fixtures/register';
import { openTestDatabase } from '../../test/support/openTestDatabase';
import { searchProperties } from './propertySearch';

const FIELDS = [
  { address: '180 Acacia Avenue', parcelRef: 'AB-0999' },
  { address: '18 Acacia Avenue', parcelRef: 'AB-0412' },
  { address: '3 Rue de l’Église', parcelRef: 'XY0077' },
  { address: '5 Place du Sacré-Cœur', parcelRef: '012.034/056a' },
  { address: '7 شارع النَّصر', parcelRef: 'ZZ-1' },
  { address: '9 Hauptstraße', parcelRef: 'ZZ-2' },
];

let database;

beforeAll(async () => {
  const properties = [...generateProperties(FIELDS.length)].map(
    (property, index) => ({ ...property, ...FIELDS[index] }),
  );
  database = await openTestDatabase(properties);
});

async function searchAddresses(text) {
  const properties = await searchProperties(database, text, 50);
  return properties.map(property => property.address);
}

test.each([
  ['case and accents', 'EGLISE', '3 Rue de l’Église'],
  ['word order', 'eglise rue 3', '3 Rue de l’Église'],
  ['the ends of words', 'pla sac', '5 Place du Sacré-Cœur'],
  ['a ligature', 'coeur', '5 Place du Sacré-Cœur'],
  ['a sharp s', 'hauptstrasse', '9 Hauptstraße'],
  ['Arabic vowel marks', 'النصر', '7 شارع النَّصر'],
  ["a parcel's missing punctuation", 'ab0412', '18 Acacia Avenue'],
  ["a parcel's added punctuation", 'XY-0077', '3 Rue de l’Église'],
  ["a parcel's other punctuation", '012-034-056 A', '5 Place du Sacré-Cœur'],
  ['the end of a parcel', 'AB-04', '18 Acacia Avenue'],
])('search ignores %s', async (_name, text, expected) => {
  expect(await searchAddresses(text)).toEqual([expected]);
});

test('a whole house number comes before one that only starts with it', async () => {
  expect(await searchAddresses('18 aca')).toEqual([
    '18 Acacia Avenue',
    '180 Acacia Avenue',
  ]);
});

test.each([
  '',
  ' ',
  '"',
  '*',
  'acacia OR rue',
  'NOT rue',
  "'; DROP TABLE property",
])('%j finds nothing', async text => {
  expect(await searchAddresses(text)).toEqual([]);
});

test('no text is read as FTS5 syntax', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async text => {
      await expect(searchAddresses(text)).resolves.toBeInstanceOf(Array);
    }),
    { seed: 1 },
  );
});
