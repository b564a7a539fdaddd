import { createFormatters } from './formatters';

const TIME_ZONE = 'Pacific/Auckland';
const formatters = {
  en: createFormatters('en', TIME_ZONE),
  fr: createFormatters('fr', TIME_ZONE),
};

const normalizeSpaces = text => text.replace(/\s/g, ' ');

test.each([
  ['en', 'formatDate', '2026-02-03', '3 Feb 2026'],
  ['fr', 'formatDate', '2026-02-03', '3 févr. 2026'],
  ['en', 'formatSurface', 1840.5, '1,840.5 m²'],
  ['fr', 'formatSurface', 1840.5, '1 840,5 m²'],
  ['fr', 'formatPercent', 65, '65 %'],
  ['en', 'formatDistance', 123, '120 m'],
  ['en', 'formatDistance', 996, '1 km'],
  ['fr', 'formatDistance', 2340, '2,3 km'],
  ['en', 'formatDuration', 5, '1 min'],
  ['en', 'formatDuration', 3590, '1 h'],
  ['en', 'formatDuration', 3900, '1 h 5 min'],
])('in %s, %s(%j) is %s', (language, name, value, expected) => {
  expect(normalizeSpaces(formatters[language][name](value))).toBe(expected);
});

test('an instant is shown in the given time zone', () => {
  expect(formatters.en.formatDateTime('2026-12-31T12:30:00Z')).toBe(
    '1 Jan 2027, 01:30',
  );
});

test('a date is not shifted by a time zone west of Greenwich', () => {
  const { formatDate } = createFormatters('en', 'America/Los_Angeles');

  expect(formatDate('2027-01-01')).toBe('1 Jan 2027');
});

test.each([
  ['2027-01-10T11:05:00Z', 'today at 00:05'],
  ['2027-01-10T10:55:00Z', 'yesterday at 23:55'],
  ['2027-01-08T20:00:00Z', 'on 9 Jan 2027 at 09:00'],
])('on 11 January in Auckland, %s is %s', (instant, expected) => {
  expect(
    formatters.en.formatRelativeDateTime(instant, '2027-01-10T12:00:00Z'),
  ).toBe(expected);
});
