import { CHARACTER_BY_BYTE } from '../../src/printing/codePage';
import { PAPER_BY_WIDTH_MM } from '../../src/printing/paper';

/**
 * @typedef {{text: string, isBold: boolean, isInverted: boolean, width: number, height: number}} Span
 * @typedef {{kind: 'text', align: string, spans: Span[]}
 *   | {kind: 'raster', align: string, bitmap: import('../../src/printing/bitmap').Bitmap}} Row
 */

const LINE_FEED = 0x0a;
const PREFIX_NAMES = { 0x1b: 'ESC', 0x1c: 'FS', 0x1d: 'GS' };
const ALIGNMENTS = ['left', 'center', 'right'];
const CHARACTER_SIZES = { 0x00: [1, 1], 0x01: [1, 2], 0x11: [2, 2] };
const MAX_RASTER_HEIGHT = 255;

/** Accepts only the commands that the cheapest printers implement. */
class Decoder {
  offset = 0;
  rows = [];
  spans = [];
  align = 'left';
  style = { isBold: false, isInverted: false, width: 1, height: 1 };

  commands = {
    'ESC @': () => this.check(this.offset === 2, 'ESC @ is not first'),
    'FS .': () => {},
    'ESC M': () => this.readOption({ 0: 'font A' }),
    'ESC t': () => this.readOption({ 0: 'code page 437' }),
    'ESC a': () => {
      this.checkLineStart('ESC a');
      this.align = this.readOption(ALIGNMENTS);
    },
    'ESC E': () => this.setStyle({ isBold: this.readOption([false, true]) }),
    'GS B': () => this.setStyle({ isInverted: this.readOption([false, true]) }),
    'GS !': () => {
      const [width, height] = this.readOption(CHARACTER_SIZES);
      this.setStyle({ width, height });
    },
    'GS v': () => this.readRaster(),
  };

  constructor(bytes, paper) {
    this.bytes = bytes;
    this.paper = paper;
  }

  decode() {
    this.check(this.bytes[0] === 0x1b && this.bytes[1] === 0x40, 'no ESC @');
    while (this.offset < this.bytes.length) {
      const [byte] = this.read(1);
      if (byte === LINE_FEED) {
        this.rows.push({ kind: 'text', align: this.align, spans: this.spans });
        this.spans = [];
      } else if (byte in PREFIX_NAMES) {
        this.runCommand(PREFIX_NAMES[byte]);
      } else {
        this.appendCharacter(byte);
      }
    }
    this.check(this.spans.length === 0, 'the last line has no line feed');
    return this.rows;
  }

  runCommand(prefixName) {
    const name = `${prefixName} ${String.fromCharCode(...this.read(1))}`;
    this.check(name in this.commands, `unknown command ${name}`);
    this.commands[name]();
  }

  appendCharacter(byte) {
    this.check(CHARACTER_BY_BYTE.has(byte), `unknown control byte ${byte}`);
    const lastSpan = this.spans[this.spans.length - 1];
    const isSameStyle = Object.entries(this.style).every(
      ([key, value]) => lastSpan?.[key] === value,
    );
    if (isSameStyle) {
      lastSpan.text += CHARACTER_BY_BYTE.get(byte);
    } else {
      this.spans.push({ ...this.style, text: CHARACTER_BY_BYTE.get(byte) });
    }
    this.check(
      countColumns(this.spans) <= this.paper.columnCount,
      `line exceeds ${this.paper.columnCount} columns`,
    );
  }

  readRaster() {
    this.checkLineStart('GS v 0');
    this.readOption({ 0x30: 'raster' });
    this.readOption({ 0: 'normal density' });
    const [widthLow, widthHigh, heightLow, heightHigh] = this.read(4);
    const bytesPerRow = widthHigh * 256 + widthLow;
    const height = heightHigh * 256 + heightLow;
    this.check(
      bytesPerRow > 0 && bytesPerRow * 8 <= this.paper.dotCount,
      `raster width ${bytesPerRow * 8} is outside 8 to ${this.paper.dotCount} dots`,
    );
    this.check(
      height > 0 && height <= MAX_RASTER_HEIGHT,
      `raster height ${height} is outside 1 to ${MAX_RASTER_HEIGHT} dots`,
    );
    const data = this.read(bytesPerRow * height);
    const bitmap = { bytesPerRow, height, data };
    this.rows.push({ kind: 'raster', align: this.align, bitmap });
  }

  setStyle(changes) {
    this.style = { ...this.style, ...changes };
  }

  readOption(optionsByByte) {
    const [byte] = this.read(1);
    this.check(byte in optionsByByte, `unsupported parameter ${byte}`);
    return optionsByByte[byte];
  }

  read(byteCount) {
    const end = this.offset + byteCount;
    this.check(end <= this.bytes.length, 'truncated command');
    const bytes = this.bytes.subarray(this.offset, end);
    this.offset = end;
    return bytes;
  }

  checkLineStart(commandName) {
    this.check(this.spans.length === 0, `${commandName} inside a line`);
  }

  check(condition, reason) {
    if (!condition) {
      throw new Error(`Invalid ESC/POS at offset ${this.offset}: ${reason}`);
    }
  }
}

/** @param {Span[]} spans */
export function countColumns(spans) {
  return spans.reduce((sum, span) => sum + span.text.length * span.width, 0);
}

/**
 * @returns {Row[]} What the paper shows, top to bottom.
 * @throws On an unknown or truncated command, or a line or raster wider than the paper.
 */
export function decodeEscPos(bytes, widthMm) {
  return new Decoder(bytes, PAPER_BY_WIDTH_MM[widthMm]).decode();
}

/** @returns {string} One line per text row. Rasters are left out. */
export function extractText(rows) {
  return rows
    .filter(row => row.kind === 'text')
    .map(row => row.spans.map(span => span.text).join(''))
    .join('\n');
}
