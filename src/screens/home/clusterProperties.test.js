import { clusterProperties } from './clusterProperties';

const REGION = { lat: 43.3, lon: 5.37, latDelta: 0.1, lonDelta: 0.1 };

test('a property alone in its cell has its own marker', () => {
  const property = { id: 'a', lat: 43.31, lon: 5.38 };

  expect(clusterProperties([property], REGION)).toMatchObject([
    { ...property, count: 1, property },
  ]);
});

test('a property outside the region or without coordinates has no marker', () => {
  const properties = [{ id: 'far', lat: 44, lon: 5.37 }, { id: 'unpinned' }];

  expect(clusterProperties(properties, REGION)).toEqual([]);
});

test('10,000 properties become at most 88 markers that count them all', () => {
  const properties = Array.from({ length: 10000 }, (_, index) => ({
    id: String(index),
    lat: 43.2505 + (index % 100) / 1000,
    lon: 5.3205 + Math.floor(index / 100) / 1000,
  }));

  const markers = clusterProperties(properties, REGION);

  expect(markers.length).toBeLessThanOrEqual(88);
  expect(markers.reduce((sum, { count }) => sum + count, 0)).toBe(10000);
});
