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
