import moment from 'moment-timezone';

// Fractions of the image's short edge, and of the font size.
const FONT_SIZE_RATIO = 0.03;
const LINE_HEIGHT_RATIO = 1.3;
const PADDING_RATIO = 0.6;

function formatCoordinate(degrees, positiveSuffix, negativeSuffix) {
  const suffix = degrees < 0 ? negativeSuffix : positiveSuffix;
  return `${Math.abs(degrees).toFixed(6)}° ${suffix}`;
}

/**
 * Formats the lines of a photo's stamp. They use no words, so they read the same in every language.
 *
 * @param {{takenAt?: string, lat?: number, lon?: number}} metadata
 * @param {string} timeZone
 */
export function formatStampLines({ takenAt, lat, lon }, timeZone) {
  const lines = [];
  if (takenAt !== undefined) {
    lines.push(
      moment
        .tz(takenAt, timeZone)
        .locale('en')
        .format('YYYY-MM-DD HH:mm:ss [UTC]Z'),
    );
  }
  if (lat !== undefined) {
    lines.push(
      `${formatCoordinate(lat, 'N', 'S')}, ${formatCoordinate(lon, 'E', 'W')}`,
    );
  }
  return lines;
}

/** Draws `lines` in white on a dark box in the bottom left corner of an image of `size`. */
export function drawStamp(canvas, { skia, typeface, lines, size }) {
  const fontSize = Math.min(size.width, size.height) * FONT_SIZE_RATIO;
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  const padding = fontSize * PADDING_RATIO;
  const font = skia.Font(typeface, fontSize);
  const textWidth = Math.max(...lines.map(line => font.getTextWidth(line)));
  const boxHeight = lines.length * lineHeight + 2 * padding;
  const boxTop = size.height - boxHeight;

  const paint = skia.Paint();
  paint.setColor(skia.Color('rgba(0, 0, 0, 0.7)'));
  canvas.drawRect(
    skia.XYWHRect(0, boxTop, textWidth + 2 * padding, boxHeight),
    paint,
  );
  paint.setColor(skia.Color('white'));
  lines.forEach((line, index) => {
    const baseline = boxTop + padding + index * lineHeight + fontSize;
    canvas.drawText(line, padding, baseline, paint, font);
  });
  paint.dispose();
  font.dispose();
}
