import { formatStampLines } from './photoStamp';

test('formats the time in the given time zone, with its offset', () => {
  const actual = formatStampLines(
    { takenAt: '2027-07-11T10:14:05Z' },
    'Europe/Paris',
  );

  expect(actual).toEqual(['2027-07-11 12:14:05 UTC+02:00']);
});

test.each([
  [{ lat: 43.3012, lon: 5.3745 }, '43.301200° N, 5.374500° E'],
  [{ lat: -34.6, lon: -58.38 }, '34.600000° S, 58.380000° W'],
])('formats the position %j with hemispheres', (position, expected) => {
  expect(formatStampLines(position, 'UTC')).toEqual([expected]);
});

test('gives no lines without a time or position', () => {
  expect(formatStampLines({}, 'UTC')).toEqual([]);
});
