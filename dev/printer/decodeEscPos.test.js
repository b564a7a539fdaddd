import { decodeEscPos, extractText } from './decodeEscPos';

function decode(commands, widthMm = 58) {
  return decodeEscPos(Buffer.from(`\x1b@${commands}`, 'latin1'), widthMm);
}

test('decodes code page 437', () => {
  expect(extractText(decode('\x90t\x82\n'))).toBe('Été');
});

test('80 mm paper takes 42 columns', () => {
  expect(decode(`${'x'.repeat(42)}\n`, 80)).toHaveLength(1);
});

test.each([
  ['a cut', '\x1dV\x00', 'unknown command GS V'],
  ['a control byte', '\x07', 'unknown control byte 7'],
  ['another code page', '\x1bt\x10', 'unsupported parameter 16'],
  ['33 columns', `${'x'.repeat(33)}\n`, 'line exceeds 32 columns'],
  [
    '17 double-width columns',
    `\x1d!\x11${'x'.repeat(17)}\n`,
    'line exceeds 32 columns',
  ],
  [
    'a raster wider than the paper',
    '\x1dv0\x00\x31\x00\x01\x00',
    'raster width 392',
  ],
  ['a truncated raster', '\x1dv0\x00\x01\x00\x02\x00\xff', 'truncated command'],
  [
    'a raster inside a line',
    'x\x1dv0\x00\x01\x00\x01\x00\xff',
    'inside a line',
  ],
  ['an unterminated line', 'x', 'no line feed'],
  ['a reset after the start', '\x1b@', 'ESC @ is not first'],
])('rejects %s', (_name, commands, expectedMessage) => {
  expect(() => decode(commands)).toThrow(expectedMessage);
});
