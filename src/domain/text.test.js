import fc from 'fast-check';
import { removeInvalidCharacters } from './text';

test('the result is well formed and has no NUL', () => {
  const unit = fc.constantFrom('\0', '\uD83D', '\uDE00', 'a');
  fc.assert(
    fc.property(fc.string({ unit }), text => {
      const actual = removeInvalidCharacters(text);

      expect(actual.isWellFormed()).toBe(true);
      expect(actual).not.toContain('\0');
    }),
    { seed: 1 },
  );
});

test('valid text is unchanged', () => {
  const text = 'É œ € ’ النصر 😀\n\t';

  expect(removeInvalidCharacters(text)).toBe(text);
});
