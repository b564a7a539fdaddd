import { toByteArray } from 'base64-js';
import { decodeImage, resizeImage } from '../imaging/skiaImage';
import { createBitmap, setDot } from './bitmap';
import { CELL_HEIGHT, CELL_WIDTH } from './paper';

// Values of Skia's enums, which only the phone-only package exports.
const COLOR_TYPE_RGBA_8888 = 4;
const ALPHA_TYPE_PREMULTIPLIED = 2;
const TEXT_DIRECTION = { rightToLeft: 0, leftToRight: 1 };
const TEXT_ALIGN_LEFT = 0;

const TYPEFACE_NAMES = ['mono', 'monoBold', 'sans', 'sansBold'];
/** DejaVu Sans Mono advances by 0.602 em, so that its characters fill the printer's cells. */
const FONT_SIZE = CELL_WIDTH / 0.603;
/** Larger, so that the dots which tell Arabic letters apart stay distinct. */
const RIGHT_TO_LEFT_FONT_SIZE = 23;
const LINE_GAP = 6;
/** Above mid-grey, so that thin strokes survive a thermal head. */
const BLACK_THRESHOLD = 160;
const GREEN_CHANNEL_OFFSET = 1;
const CONTROL_CHARACTER = /\p{Cc}/u;

/** Disposes of `image`. */
function convertToBitmap(image) {
  const width = image.width();
  const height = image.height();
  const pixels = image.readPixels(0, 0, {
    width,
    height,
    colorType: COLOR_TYPE_RGBA_8888,
    alphaType: ALPHA_TYPE_PREMULTIPLIED,
  });
  image.dispose();

  const bitmap = createBitmap(width, height);
  let offset = GREEN_CHANNEL_OFFSET;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++, offset += 4) {
      if (pixels[offset] < BLACK_THRESHOLD) {
        setDot(bitmap, x, y);
      }
    }
  }
  return bitmap;
}

/** Draws what the printer has no command for: text outside its code page, and images. */
export async function createRasterizer({ skia, loadTypeface }) {
  const typefaces = await Promise.all(
    TYPEFACE_NAMES.map(name => loadTypeface(name)),
  );
  const fontProvider = skia.TypefaceFontProvider.Make();
  typefaces.forEach((typeface, index) =>
    fontProvider.registerFont(typeface, TYPEFACE_NAMES[index]),
  );

  function buildParagraph(line) {
    // Joined scripts are hard to read at a fixed pitch.
    const regular = line.isRightToLeft ? ['sans', 'mono'] : ['mono', 'sans'];
    const bold = regular.map(name => `${name}Bold`);
    const fontSize = line.isRightToLeft ? RIGHT_TO_LEFT_FONT_SIZE : FONT_SIZE;
    const builder = skia.ParagraphBuilder.Make(
      {
        textAlign: TEXT_ALIGN_LEFT,
        textDirection: line.isRightToLeft
          ? TEXT_DIRECTION.rightToLeft
          : TEXT_DIRECTION.leftToRight,
      },
      fontProvider,
    );
    const addText = (text, isBold) =>
      builder
        .pushStyle({
          color: skia.Color(line.isInverted ? 'white' : 'black'),
          fontFamilies: isBold ? [...bold, ...regular] : [...regular, ...bold],
          fontSize: fontSize * line.scale,
        })
        .addText(text)
        .pop();
    addText(line.label, true);
    addText(line.text, line.isBold);
    return builder.build();
  }

  return {
    hasGlyph(character) {
      return (
        !CONTROL_CHARACTER.test(character) &&
        typefaces.some(typeface => typeface.getGlyphIDs(character, 1)[0] !== 0)
      );
    },

    /**
     * Shapes and orders the text. Glyphs that overflow `maxWidth` continue on a further line.
     * @param {import('./layOutLines').Line} line
     */
    rasterizeLine(line, maxWidth) {
      const paragraph = buildParagraph(line);
      paragraph.layout(maxWidth);
      const textWidth = Math.ceil(paragraph.getMaxIntrinsicWidth());
      const width = Math.min(Math.max(textWidth, 1), maxWidth);
      const height = Math.max(
        Math.ceil(paragraph.getHeight()),
        CELL_HEIGHT * line.scale,
      );
      const surface = skia.Surface.Make(width, height + LINE_GAP);
      const canvas = surface.getCanvas();
      canvas.clear(skia.Color(line.isInverted ? 'black' : 'white'));
      paragraph.paint(canvas, 0, 0);
      const bitmap = convertToBitmap(surface.makeImageSnapshot());
      surface.dispose();
      paragraph.dispose();
      return bitmap;
    },

    /** @throws If `dataUrl` holds no image that Skia can decode. */
    rasterizeImage(dataUrl, maxWidth, maxHeight) {
      const bytes = toByteArray(dataUrl.slice(dataUrl.indexOf(',') + 1));
      const image = decodeImage(skia, bytes);
      const scale = Math.min(
        maxWidth / image.width(),
        maxHeight / image.height(),
      );
      const longEdge = Math.max(image.width(), image.height()) * scale;
      const bitmap = convertToBitmap(resizeImage(skia, image, longEdge));
      image.dispose();
      return bitmap;
    },
  };
}
