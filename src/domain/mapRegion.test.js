import { getEnclosingRegion } from './mapRegion';

test('the region of several points is centred on them, with a margin', () => {
  const actual = getEnclosingRegion([
    { lat: 10, lon: -4 },
    { lat: 12, lon: 0 },
  ]);

  expect(actual).toEqual({ lat: 11, lon: -2, latDelta: 3, lonDelta: 6 });
});

test('the region of one point shows a few blocks', () => {
  const actual = getEnclosingRegion([{ lat: 43.3, lon: 5.37 }]);

  expect(actual).toEqual({
    lat: 43.3,
    lon: 5.37,
    latDelta: 0.004,
    lonDelta: 0.004,
  });
});
