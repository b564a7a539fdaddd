import { en } from './en';
import { fr } from './fr';
import { matchLanguage } from './i18n';

// French has a plural form for millions that English lacks.
const isSharedKey = key => !key.endsWith('_many');

function listKeys(resources, prefix = '') {
  return Object.entries(resources).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [prefix + key]
      : listKeys(value, `${prefix}${key}.`),
  );
}

test.each(Object.keys(en))(
  'the namespace %s has the same keys in French',
  namespace => {
    const actual = listKeys(fr[namespace]).filter(isSharedKey).sort();

    expect(actual).toEqual(listKeys(en[namespace]).sort());
  },
);

test.each([
  ['fr-CA', 'fr'],
  ['FR', 'fr'],
  ['de-DE', 'en'],
])('the phone language %s selects %s', (languageTag, expected) => {
  expect(matchLanguage(languageTag)).toBe(expected);
});
