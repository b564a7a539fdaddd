import { createHash } from 'node:crypto';
import { loadGraphics } from '../../test/fakes/graphics';
import {
  createJpeg,
  inspectImage,
  UPRIGHT_COLORS,
} from '../../test/fixtures/images';
import constraints from '../domain/constraints.gen.json';
import { renderLogo } from './renderLogo';

test('reduces a logo to a long edge of 240', async () => {
  const graphics = await loadGraphics();

  const dataUrl = renderLogo(
    graphics,
    createJpeg(graphics, { width: 800, height: 400 }),
  );

  const actual = inspectImage(
    graphics,
    Buffer.from(dataUrl.replace('data:image/png;base64,', ''), 'base64'),
  );
  expect(actual).toMatchObject({
    width: 240,
    height: 120,
    quadrantColors: UPRIGHT_COLORS,
  });
});

test("an incompressible logo fits the API's limit", async () => {
  const graphics = await loadGraphics();
  const { skia } = graphics;
  const pixels = createHash('shake256', {
    outputLength: 240 * 240 * 4,
  }).digest();
  const opaqueRgba = { width: 240, height: 240, alphaType: 1, colorType: 4 };
  const noise = skia.Image.MakeImage(
    opaqueRgba,
    skia.Data.fromBytes(pixels),
    240 * 4,
  );

  const dataUrl = renderLogo(graphics, noise.encodeToBytes());

  expect(dataUrl.length).toBeGreaterThan(240 * 240 * 3);
  expect(dataUrl.length).toBeLessThanOrEqual(
    constraints.Settings.logoUrl.maxLength,
  );
});
