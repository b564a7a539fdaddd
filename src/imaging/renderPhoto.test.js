import { loadGraphics } from '../../test/fakes/graphics';
import {
  createJpeg,
  inspectImage,
  UPRIGHT_COLORS,
} from '../../test/fixtures/images';
import { renderPhoto } from './renderPhoto';

const STAMP_LINES = ['2027-01-11 11:14:00 UTC+01:00'];

let graphics;

beforeAll(async () => {
  graphics = await loadGraphics();
});

async function renderFixture(options, stampLines = []) {
  const sourceBytes = createJpeg(graphics, options);
  const result = await renderPhoto(graphics, sourceBytes, stampLines);
  return {
    image: inspectImage(graphics, result.imageBytes),
    thumbnail: inspectImage(graphics, result.thumbnailBytes),
  };
}

describe.each([1, 2, 3, 4, 5, 6, 7, 8])('EXIF orientation %i', orientation => {
  const options = { width: 600, height: 400, orientation };

  test('gives an upright photo and thumbnail', async () => {
    const actual = await renderFixture(options);

    expect(actual).toMatchObject({
      image: { width: 600, height: 400, quadrantColors: UPRIGHT_COLORS },
      thumbnail: { width: 400, height: 267, quadrantColors: UPRIGHT_COLORS },
    });
  });

  test('has its stamp in the upright bottom left corner', async () => {
    const { image } = await renderFixture(options, STAMP_LINES);

    const actual = [
      image.getColor(0.003, 0.003),
      image.getColor(0.997, 0.003),
      image.getColor(0.003, 0.997),
      image.getColor(0.997, 0.997),
    ];

    expect(actual).toEqual(['red', 'lime', 'black', 'yellow']);
  });
});

test.each([
  ['landscape', { width: 3000, height: 600 }, { width: 2048, height: 410 }],
  ['portrait', { width: 600, height: 3000 }, { width: 410, height: 2048 }],
])('reduces a %s photo to a long edge of 2048', async (_, size, expected) => {
  const { image } = await renderFixture(size);

  expect(image).toMatchObject(expected);
});

test('does not enlarge a small photo', async () => {
  const { image } = await renderFixture({ width: 120, height: 80 });

  expect(image).toMatchObject({ width: 120, height: 80 });
});

test('draws no stamp without stamp lines', async () => {
  const { image } = await renderFixture({ width: 600, height: 400 });

  expect(image.getColor(0.003, 0.997)).toBe('blue');
});

test('encodes at JPEG quality 80', async () => {
  const { imageBytes } = await renderPhoto(graphics, createJpeg(graphics), []);

  const tableOffset = Buffer.from(imageBytes).indexOf('ffdb', 0, 'hex') + 5;
  const actual = Array.from(imageBytes.slice(tableOffset, tableOffset + 8));

  // The start of the standard luminance quantisation table, scaled to quality 80.
  expect(actual).toEqual([6, 4, 5, 6, 5, 4, 6, 6]);
});

test('renders transparent pixels as white', async () => {
  const surface = graphics.skia.Surface.Make(16, 16);
  surface.getCanvas().clear(graphics.skia.Color('transparent'));
  const pngBytes = surface.makeImageSnapshot().encodeToBytes();

  const { imageBytes } = await renderPhoto(graphics, pngBytes, []);

  expect(inspectImage(graphics, imageBytes).getColor(0.5, 0.5)).toBe('white');
});

test.each([
  ['an empty file', new Uint8Array()],
  ['a text file', new TextEncoder().encode('not an image')],
])('rejects %s as unreadable', async (_, bytes) => {
  await expect(renderPhoto(graphics, bytes, [])).rejects.toMatchObject({
    code: 'unreadable_image',
  });
});
