import { convertToSvgPath } from '../../src/printing/bitmap';
import {
  CELL_HEIGHT,
  CELL_WIDTH,
  PAPER_BY_WIDTH_MM,
} from '../../src/printing/paper';
import { countColumns } from './decodeEscPos';

const MARGIN = 32;
const LINE_GAP = 6;
const FONT_SIZE = 20;
const BASELINE = 19;
const FREE_SPACE_SHARE = { left: 0, center: 0.5, right: 1 };

function escapeXml(text) {
  return text.replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`);
}

function drawSpan(span, x) {
  const width = span.text.length * CELL_WIDTH;
  const cellOffsets = [...span.text].map((_, index) => index * CELL_WIDTH);
  const background = span.isInverted
    ? `<rect width="${width}" height="${CELL_HEIGHT}"/>`
    : '';
  return (
    `<g transform="translate(${x}) scale(${span.width} ${span.height})">${background}` +
    `<text x="${cellOffsets.join(' ')}" y="${BASELINE}" xml:space="preserve"` +
    ` font-weight="${span.isBold ? 'bold' : 'normal'}" fill="${span.isInverted ? '#fff' : '#000'}">` +
    `${escapeXml(span.text)}</text></g>`
  );
}

function drawRow(row) {
  if (row.kind === 'raster') {
    return {
      width: row.bitmap.bytesPerRow * 8,
      height: row.bitmap.height,
      markup: `<path d="${convertToSvgPath(row.bitmap)}"/>`,
    };
  }
  const tallest = Math.max(1, ...row.spans.map(span => span.height));
  return {
    width: countColumns(row.spans) * CELL_WIDTH,
    height: tallest * CELL_HEIGHT + LINE_GAP,
    markup: row.spans
      .map((span, index) =>
        drawSpan(span, countColumns(row.spans.slice(0, index)) * CELL_WIDTH),
      )
      .join(''),
  };
}

/**
 * @param {import('./decodeEscPos').Row[]} rows
 * @returns {string} An SVG document in which one unit is one printer dot.
 */
export function drawPaper(rows, widthMm) {
  const { dotCount } = PAPER_BY_WIDTH_MM[widthMm];
  let y = MARGIN;
  let body = '';
  for (const row of rows) {
    const { width, height, markup } = drawRow(row);
    const x = MARGIN + (dotCount - width) * FREE_SPACE_SHARE[row.align];
    body += `<g transform="translate(${x} ${y})">${markup}</g>`;
    y += height;
  }
  const paperWidth = dotCount + 2 * MARGIN;
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${paperWidth} ${y}"` +
    ` font-family="'DejaVu Sans Mono', Menlo, monospace" font-size="${FONT_SIZE}">` +
    `<rect width="${paperWidth}" height="${y}" fill="#fff"/>${body}</svg>`
  );
}
