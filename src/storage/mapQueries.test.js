import fc from 'fast-check';
import { getDistance } from 'geolib';
import { generateProperties, TOWN_CENTER } from '../../test/fixtures/register';
import { openTestDatabase } from '../../test/support/openTestDatabase';
import {
  listMapMarkers,
  MAX_MARKER_COUNT,
  summarizeRegister,
} from './mapMarkers';
import { listNearbyProperties } from './nearbyProperties';
import { saveProperties } from './properties';

const WORLD = { lat: 0, lon: 0, latDelta: 180, lonDelta: 360 };

const sumCounts = markers =>
  markers.reduce((total, marker) => total + marker.count, 0);
const createNumberArbitrary = (min, max) =>
  fc.integer({ min: min * 1e6, max: max * 1e6 }).map(value => value / 1e6);

describe('with 50,000 properties', () => {
  const properties = [...generateProperties(50000)];
  const pointArbitrary = fc.record({
    lat: createNumberArbitrary(43, 44),
    lon: createNumberArbitrary(5, 6),
  });
  let database;

  beforeAll(async () => {
    database = await openTestDatabase(properties);
  });

  test('zoomed out, the markers account for every property', async () => {
    const markers = await listMapMarkers(database, {
      ...TOWN_CENTER,
      latDelta: 0.4,
      lonDelta: 0.3,
    });

    expect(markers.length).toBeGreaterThan(5);
    expect(sumCounts(markers)).toBe(50000);
  });

  test('at every zoom, the markers stay under the limit and omit no visible property', async () => {
    for (let lonDelta = 360; lonDelta > 0.00002; lonDelta /= 1.7) {
      const region = { ...TOWN_CENTER, latDelta: lonDelta * 1.5, lonDelta };
      const visibleCount = properties.filter(
        ({ lat, lon }) =>
          Math.abs(lat - region.lat) < region.latDelta / 2 &&
          Math.abs(lon - region.lon) < lonDelta / 2,
      ).length;

      const markers = await listMapMarkers(database, region);

      expect(markers.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
      expect(sumCounts(markers)).toBeGreaterThanOrEqual(visibleCount);
    }
  });

  test('the nearest 50 are those of an exhaustive search', async () => {
    await fc.assert(
      fc.asyncProperty(pointArbitrary, async origin => {
        const distances = properties.map(({ lat, lon }) =>
          getDistance([origin.lon, origin.lat], [lon, lat]),
        );
        const expected = distances.sort((first, second) => first - second)[49];

        const actual = await listNearbyProperties(database, origin, 50);

        expect(actual).toHaveLength(50);
        // The selection uses a flat projection, which differs slightly over tens of kilometres.
        expect(actual[49].distanceMeters).toBeLessThanOrEqual(
          expected * 1.002 + 1,
        );
      }),
      {
        seed: 1,
        numRuns: 6,
        examples: [
          [TOWN_CENTER],
          [{ lat: 43.34, lon: 5.4 }],
          [{ lat: 43.388, lon: 5.37 }],
        ],
      },
    );
  });
});

describe('with two properties', () => {
  const [first, second] = generateProperties(2);

  test('a marker of one property carries it, after the other has moved away', async () => {
    const database = await openTestDatabase([first, second]);

    await saveProperties(
      database,
      [{ ...second, lat: -34.6, lon: -58.4, revision: 2 }],
      'officer',
    );

    const markers = await listMapMarkers(database, WORLD);
    expect(markers.map(marker => marker.property.id).sort()).toEqual([
      first.id,
      second.id,
    ]);
  });

  test('unpinned and merged properties are not on the map', async () => {
    const database = await openTestDatabase([first, second]);

    await saveProperties(
      database,
      [
        { ...first, lat: undefined, lon: undefined },
        { ...second, mergedIntoId: first.id },
      ],
      'officer',
    );

    expect(await listMapMarkers(database, WORLD)).toEqual([]);
    expect(await listNearbyProperties(database, TOWN_CENTER, 50)).toEqual([]);
    expect(await summarizeRegister(database)).toEqual({
      pinnedCount: 0,
      center: null,
    });
  });

  test('both are nearby from the other side of the world', async () => {
    const database = await openTestDatabase([first, second]);

    expect(
      await listNearbyProperties(database, { lat: -41, lon: 174 }, 50),
    ).toHaveLength(2);
  });
});

test("a misplaced pin does not move the register's centre", async () => {
  const [misplaced, ...others] = generateProperties(20);
  const database = await openTestDatabase([
    { ...misplaced, lat: 0, lon: 0 },
    ...others,
  ]);

  const { center, pinnedCount } = await summarizeRegister(database);

  expect(pinnedCount).toBe(20);
  expect(getDistance(center, TOWN_CENTER)).toBeLessThan(10000);
});
