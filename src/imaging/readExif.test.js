import fc from 'fast-check';
import { loadGraphics } from '../../test/fakes/graphics';
import { createJpeg } from '../../test/fixtures/images';
import { readExif } from './readExif';

async function readFixture(options) {
  return readExif(createJpeg(await loadGraphics(), options), 'Europe/Paris');
}

test('reads a time without an offset in the given time zone', async () => {
  const actual = await readFixture({ localTime: '2026:07:25 16:34:23' });

  expect(actual).toEqual({ takenAt: '2026-07-25T14:34:23.000Z' });
});

test('prefers the offset that the photo records', async () => {
  const actual = await readFixture({
    localTime: '2026:07:25 16:34:23',
    utcOffset: '-03:00',
  });

  expect(actual).toEqual({ takenAt: '2026-07-25T19:34:23.000Z' });
});

test('reads southern and western coordinates as negative', async () => {
  const actual = await readFixture({ lat: -34.5, lon: -58.25 });

  expect(actual).toEqual({ lat: -34.5, lon: -58.25 });
});

test.each([
  ['no time or position', {}],
  ['a zeroed time', { localTime: '0000:00:00 00:00:00' }],
  ['zeroed coordinates', { lat: 0, lon: 0 }],
  ['coordinates out of range', { lat: 95, lon: 5 }],
])('returns nothing for a photo with %s', async (_, options) => {
  expect(await readFixture(options)).toEqual({});
});

test('returns nothing for a format that has no EXIF data', async () => {
  const bytes = new TextEncoder().encode('BM and then a bitmap header');

  expect(await readExif(bytes, 'UTC')).toEqual({});
});

test('corrupt EXIF data gives valid values or none', async () => {
  const jpeg = createJpeg(await loadGraphics(), {
    localTime: '2026:07:25 16:34:23',
    lat: 50.25,
    lon: 14.75,
  });
  const byteEdits = fc.array(fc.tuple(fc.nat(260), fc.nat(255)), {
    minLength: 1,
    maxLength: 8,
  });

  await fc.assert(
    fc.asyncProperty(byteEdits, async edits => {
      const bytes = jpeg.slice();
      edits.forEach(([offset, value]) => bytes.fill(value, offset, offset + 1));

      const {
        takenAt = '2026-07-25',
        lat = 0,
        lon = 0,
      } = await readExif(bytes, 'UTC');

      expect(Date.parse(takenAt)).not.toBeNaN();
      expect(Math.abs(lat)).toBeLessThanOrEqual(90);
      expect(Math.abs(lon)).toBeLessThanOrEqual(180);
    }),
    { seed: 1, numRuns: 300 },
  );
});
