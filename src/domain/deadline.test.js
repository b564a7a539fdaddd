import { addDays, countDaysBetween, getLocalDate } from './deadline';

test.each([
  ['2027-01-11T23:30:00Z', 'Europe/Paris', '2027-01-12'],
  ['2027-01-11T01:30:00Z', 'America/Argentina/Buenos_Aires', '2027-01-10'],
  ['2045-07-01T22:30:00Z', 'Europe/Paris', '2045-07-02'],
])('%s in %s is on %s', (time, timeZone, expected) => {
  expect(getLocalDate(time, timeZone)).toBe(expected);
});

test('addDays counts a leap day', () => {
  expect(addDays('2028-02-20', 15)).toBe('2028-03-06');
});

test('countDaysBetween is negative for an earlier date', () => {
  expect(countDaysBetween('2027-04-02', '2027-03-26')).toBe(-7);
});
