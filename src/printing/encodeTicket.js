import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import { CODE_PAGE, fitsCodePage } from './codePage';
import { layOutLines } from './layOutLines';
import { PAPER_BY_WIDTH_MM } from './paper';
import { createQrBitmap } from './qrCode';

const ESC = 0x1b;
const GS = 0x1d;
const SELECT_ALIGNMENT = [ESC, 0x61];
const ALIGNMENT_CODES = { left: 0, center: 1, right: 2 };
const PRINT_RASTER = [GS, 0x76, 0x30, 0];
/** Some firmware reads only the low byte of a raster's height. */
const MAX_RASTER_HEIGHT = 255;

const QR_MODULE_SIZE = 4;
const SIGNATURE_MAX_WIDTH = 288;
const SIGNATURE_MAX_HEIGHT = 96;
/** Cheap printers have no cutter: this feed moves the last line past the tear bar. */
const TEAR_OFF_LINE_COUNT = 4;

// The encoder's own `image` dithers and copies every pixel several times, and its `align`
// does not apply to raw bytes, so rasters and alignment are written as commands.
function writeAlignment(encoder, align) {
  encoder.raw([...SELECT_ALIGNMENT, ALIGNMENT_CODES[align]]);
}

function writeBitmap(encoder, { bytesPerRow, height, data }) {
  for (let top = 0; top < height; top += MAX_RASTER_HEIGHT) {
    const rowCount = Math.min(MAX_RASTER_HEIGHT, height - top);
    encoder.raw([...PRINT_RASTER, bytesPerRow, 0, rowCount, 0]);
    encoder.raw(
      data.subarray(top * bytesPerRow, (top + rowCount) * bytesPerRow),
    );
  }
}

function writeText(encoder, line) {
  encoder.size(line.scale, line.scale).invert(line.isInverted);
  encoder.bold(true).text(line.label);
  encoder.bold(line.isBold).text(line.text);
  encoder.size(1, 1).invert(false).bold(false).newline();
}

const BLOCK_WRITERS = {
  text(encoder, block, { paper, rasterizer }) {
    const lines = layOutLines(block, paper.columnCount, rasterizer.hasGlyph);
    for (const line of lines) {
      writeAlignment(encoder, line.align);
      if (!line.isRightToLeft && fitsCodePage(line.label + line.text)) {
        writeText(encoder, line);
      } else {
        writeBitmap(encoder, rasterizer.rasterizeLine(line, paper.dotCount));
      }
    }
  },
  rule(encoder, _block, { paper }) {
    writeAlignment(encoder, 'left');
    encoder.line('-'.repeat(paper.columnCount));
  },
  signature(encoder, { dataUrl }, { rasterizer }) {
    writeAlignment(encoder, 'center');
    writeBitmap(
      encoder,
      rasterizer.rasterizeImage(
        dataUrl,
        SIGNATURE_MAX_WIDTH,
        SIGNATURE_MAX_HEIGHT,
      ),
    );
  },
  qrCode(encoder, { url }) {
    writeAlignment(encoder, 'center');
    encoder.newline();
    writeBitmap(encoder, createQrBitmap(url, QR_MODULE_SIZE));
    encoder.newline();
  },
};

/**
 * @param {import('./ticket').Block[]} ticket
 * @param {58 | 80} widthMm
 * @param {Awaited<ReturnType<import('./rasterizer').createRasterizer>>} rasterizer
 * @returns {Uint8Array} ESC/POS commands.
 */
export function encodeTicket(ticket, widthMm, rasterizer) {
  const paper = PAPER_BY_WIDTH_MM[widthMm];
  const encoder = new ReceiptPrinterEncoder({
    language: 'esc-pos',
    columns: paper.columnCount,
    newline: '\n',
  });
  encoder.initialize().codepage(CODE_PAGE);
  for (const block of ticket) {
    BLOCK_WRITERS[block.kind](encoder, block, { paper, rasterizer });
  }
  return encoder.newline(TEAR_OFF_LINE_COUNT).encode();
}
