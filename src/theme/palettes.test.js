import { darkColors, lightColors } from './palettes';

const WCAG_AA_CONTRAST = 4.5;
const TONES = ['primary', 'success', 'warning', 'danger', 'neutral'];
const TEXT_AND_FILL_PAIRS = [
  ...TONES.flatMap(tone => [
    [tone, `${tone}Fill`],
    [tone, 'card'],
    ['onPrimary', tone],
  ]),
  ...['background', 'card', 'input', 'dangerFill'].flatMap(fill => [
    ['text', fill],
    ['textSecondary', fill],
  ]),
  ['onHeaderSecondary', 'header'],
  ['onHeader', 'headerControl'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('both palettes have the same keys', () => {
  expect(Object.keys(darkColors)).toEqual(Object.keys(lightColors));
});

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('text in the %s palette meets WCAG AA contrast', (_, colors) => {
  const failingPairs = TEXT_AND_FILL_PAIRS.filter(
    ([text, fill]) =>
      getContrast(colors[text], colors[fill]) < WCAG_AA_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});
