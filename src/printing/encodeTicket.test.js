import fc from 'fast-check';
import jsQR from 'jsqr';
import { decodeEscPos, extractText } from '../../dev/printer/decodeEscPos';
import { loadGraphics } from '../../test/fakes/graphics';
import {
  createTicketOptions,
  DOCUMENTS,
  SETTINGS,
  SIGNATURE_URL,
} from '../../test/fixtures/tickets';
import { hasDot } from './bitmap';
import { createDocumentTicket } from './documentTicket';
import { encodeTicket } from './encodeTicket';
import { PAPER_WIDTHS_MM } from './paper';
import { createRasterizer } from './rasterizer';
import { createTestPageTicket } from './testPageTicket';
import { createField, createText } from './ticket';

let rasterizer;

beforeAll(async () => {
  rasterizer = await createRasterizer(await loadGraphics());
});

function printRows(ticket, widthMm = 58) {
  return decodeEscPos(encodeTicket(ticket, widthMm, rasterizer), widthMm);
}

function printBitmaps(block) {
  return printRows([block])
    .filter(row => row.kind === 'raster')
    .map(row => row.bitmap);
}

/** Returns each printed line, whether it went out as text or as a raster. */
function printLines(block, widthMm = 58) {
  const rasterizeLine = jest.fn(rasterizer.rasterizeLine);
  const bytes = encodeTicket([block], widthMm, {
    ...rasterizer,
    rasterizeLine,
  });
  const rasterLines = rasterizeLine.mock.calls.map(
    ([line]) => line.label + line.text,
  );
  return decodeEscPos(bytes, widthMm)
    .map(row =>
      row.kind === 'raster' ? rasterLines.shift() : extractText([row]),
    )
    .filter(Boolean);
}

/** Returns the width of each run of columns that hold ink, left to right. */
function measureInkRuns(bitmap) {
  const rows = Array.from({ length: bitmap.height }, (_, y) => y);
  const columns = Array.from({ length: bitmap.bytesPerRow * 8 }, (_, x) =>
    rows.some(y => hasDot(bitmap, x, y)) ? '#' : ' ',
  );
  return (columns.join('').match(/#+/g) ?? []).map(run => run.length);
}

function scanQrCode(bitmap) {
  const margin = 16;
  const side = bitmap.height + 2 * margin;
  const pixels = new Uint8ClampedArray(side * side * 4).fill(255);
  for (let y = 0; y < bitmap.height; y++) {
    for (let x = 0; x < bitmap.height; x++) {
      const offset = ((y + margin) * side + x + margin) * 4;
      pixels.fill(hasDot(bitmap, x, y) ? 0 : 255, offset, offset + 3);
    }
  }
  return jsQR(pixels, side, side).data;
}

describe.each(PAPER_WIDTHS_MM)('on %d mm paper', widthMm => {
  const cases = Object.keys(DOCUMENTS).flatMap(type => [
    [type, 'en'],
    [type, 'fr'],
  ]);

  test.each(cases)(
    'a %s in %s is valid ESC/POS under 12 KB',
    (type, documentLanguage) => {
      const document = DOCUMENTS[type];
      const settings = { ...SETTINGS, documentLanguage };
      const ticket = createDocumentTicket(
        createTicketOptions({ document, settings }),
      );

      const bytes = encodeTicket(ticket, widthMm, rasterizer);

      expect(extractText(decodeEscPos(bytes, widthMm))).toContain(
        document.number,
      );
      expect(bytes.length).toBeLessThan(12000);
    },
  );

  test('the arrow of the test page is as wide as a rule', () => {
    const ticket = createTestPageTicket(
      { name: 'MTP-58', widthMm },
      'https://example.org',
    );
    const text = extractText(printRows(ticket, widthMm));
    expect(text.match(/^\|<=+>\|$/m)[0]).toHaveLength(
      text.match(/^-+$/m)[0].length,
    );
  });

  test('any text decodes, and no character is dropped or reordered', () => {
    const character = fc.oneof(
      fc.string({ unit: 'binary-ascii', minLength: 1, maxLength: 1 }),
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
      fc.constantFrom(...' -é←↔§œ’€بع\u0301\ud800'),
    );
    const removeSpaces = text =>
      text.replace(/[ \t\r\n\u00a0\u202f\u2028\u2029]/g, '');
    const restoreCodePoints = text =>
      text.replace(/\[U\+([0-9A-F]+)\]/g, (_, digits) =>
        String.fromCodePoint(parseInt(digits, 16)),
      );

    fc.assert(
      fc.property(
        fc.string({ unit: character, maxLength: 120, size: 'max' }),
        text => {
          const lines = printLines({ kind: 'text', text }, widthMm);
          const actual = restoreCodePoints(removeSpaces(lines.join('')));
          expect(actual).toBe(removeSpaces(text.normalize('NFC')));
        },
      ),
      { seed: 15, numRuns: 100 },
    );
  });
});

test('a line within code page 437 prints as text', () => {
  const rows = printRows([createField('To', 'Élodie Muñoz')]);
  expect(rows[0].spans).toMatchObject([
    { text: 'To', isBold: true },
    { text: ' Élodie Muñoz', isBold: false },
  ]);
});

test('a decomposed accent prints as text', () => {
  expect(extractText(printRows([createText('E\u0301lodie')]))).toContain(
    'Élodie',
  );
});

test('only the line that leaves code page 437 is a raster', () => {
  const rows = printRows([createText('first\nÉ œ € ’\nlast')]);
  expect(rows.slice(0, 3).map(row => row.kind)).toEqual([
    'text',
    'raster',
    'text',
  ]);
});

test('a raster draws each character', () => {
  const [bitmap] = printBitmaps(createText('É œ € ’'));
  expect(measureInkRuns(bitmap)).toHaveLength(4);
});

test('ESC and GS bytes print as code points', () => {
  expect(printLines(createText('A\x1b@\x1dV'))).toEqual([
    'A[U+001B]@[U+001D]V',
  ]);
});

test.each([...'←↔◙∟'])(
  '%s, which code page 437 maps to a control byte, is a raster',
  symbol => {
    expect(printBitmaps(createText(symbol))).toHaveLength(1);
  },
);

test('a character that no font has prints as its code point', () => {
  expect(printLines(createText('Li 李'))).toEqual(['Li [U+674E]']);
});

test('Arabic letters join', () => {
  const [bitmap] = printBitmaps(createText('محمد'));
  expect(measureInkRuns(bitmap)).toHaveLength(1);
});

test('Arabic runs from right to left', () => {
  const [bitmap] = printBitmaps(createText('ا محمد'));
  const [leftWidth, rightWidth] = measureInkRuns(bitmap);
  const alefMaxWidth = 4;
  expect(rightWidth).toBeLessThanOrEqual(alefMaxWidth);
  expect(leftWidth).toBeGreaterThan(alefMaxWidth);
});

test('an Arabic value goes under its label, aligned right', () => {
  const rows = printRows([createField('To', 'محمد')]);
  expect(rows.slice(0, 2)).toMatchObject([
    { kind: 'text', align: 'left' },
    { kind: 'raster', align: 'right' },
  ]);
});

test('glyphs that overflow the paper continue on a further line', () => {
  const [narrow] = printBitmaps(createText('ص'));
  const [overflowing] = printBitmaps(createText('ص '.repeat(16)));
  expect(overflowing.height).toBeGreaterThan(1.5 * narrow.height);
});

test('the QR code scans', () => {
  const url = `https://aplomb.example/verify/${DOCUMENTS.notice.id}`;
  const [bitmap] = printBitmaps({ kind: 'qrCode', url });
  expect(scanQrCode(bitmap)).toBe(url);
});

test('a signature prints its ink, and its transparent background as paper', () => {
  const [bitmap] = printBitmaps({ kind: 'signature', dataUrl: SIGNATURE_URL });
  expect([hasDot(bitmap, 30, 9), hasDot(bitmap, 2, 2)]).toEqual([true, false]);
});

test('a signature that is not an image fails the print', () => {
  const block = { kind: 'signature', dataUrl: 'data:image/png;base64,AAAA' };
  expect(() => printRows([block])).toThrow('Cannot decode');
});
