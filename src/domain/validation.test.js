import fc from 'fast-check';
import constraints from './constraints.gen.json';
import { findViolation, omitBlankValues, parseDecimal } from './validation';

const { address, progressPct, zone } = constraints.PropertyFields;
const { reasons } = constraints.SummonsInput;

describe('findViolation', () => {
  test.each([
    ['blank required text', '  ', address, { code: 'required' }],
    ['blank optional text', '', zone, undefined],
    [
      'blank required text that has no minLength',
      '',
      constraints.Reason.legalReference,
      undefined,
    ],
    [
      'text over maxLength',
      'a'.repeat(301),
      address,
      { code: 'maxLength', maximum: 300 },
    ],
    ['300 characters outside the BMP', '🏗'.repeat(300), address, undefined],
    [
      'text that fails the pattern',
      'A B',
      constraints.Reason.code,
      { code: 'invalid' },
    ],
    [
      'zero in a required number',
      0,
      { ...progressPct, required: true },
      undefined,
    ],
    [
      'a number over the maximum',
      101,
      progressPct,
      { code: 'range', minimum: 0, maximum: 100 },
    ],
    ['a malformed number', NaN, progressPct, { code: 'number' }],
    [
      'a fraction in an integer',
      1.5,
      { ...progressPct, isInteger: true },
      { code: 'integer' },
    ],
    ['an array under minItems', [], reasons, { code: 'minItems' }],
    [
      'an array over maxItems',
      [1, 2],
      { maxItems: 1 },
      { code: 'maxItems', maximum: 1 },
    ],
  ])('judges %s', (_, value, constraint, expected) => {
    expect(findViolation(value, constraint)).toEqual(expected);
  });
});

describe('parseDecimal', () => {
  test.each([
    ['412,5', 412.5],
    ['412.5', 412.5],
    ['1 840', 1840],
    ['12,', 12],
    ['-5.37', -5.37],
    [' ', null],
    ['1,840.5', NaN],
    ['1e3', NaN],
    ['0x10', NaN],
    ['12 m²', NaN],
  ])('reads %j as %p', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  test('reads back any amount written in French', () => {
    const format = new Intl.NumberFormat('fr');
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1e10 }), hundredths => {
        const expected = hundredths / 100;
        expect(parseDecimal(format.format(expected))).toBe(expected);
      }),
      { seed: 1 },
    );
  });
});

test('omitBlankValues trims text and keeps zero', () => {
  const actual = omitBlankValues({
    address: ' 1 Mill Street ',
    zone: ' ',
    lat: null,
    progressPct: 0,
  });

  expect(actual).toStrictEqual({ address: '1 Mill Street', progressPct: 0 });
});
