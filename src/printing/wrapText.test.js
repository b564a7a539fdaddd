import { wrapText } from './wrapText';

test('breaks at spaces', () => {
  expect(wrapText('one two three', 7)).toEqual(['one two', 'three']);
});

test('splits a word that is longer than a line', () => {
  expect(wrapText('a abcdefgh b', 3)).toEqual(['a', 'abc', 'def', 'gh', 'b']);
});

test('does not break at a no-break space', () => {
  expect(wrapText('in 15\u00a0days', 8)).toEqual(['in', '15 days']);
});

test('keeps a combining mark with its base character', () => {
  expect(wrapText('ab\u0331cd', 2)).toEqual(['ab\u0331', 'cd']);
});

test('keeps a surrogate pair whole', () => {
  expect(wrapText('a😀b', 2)).toEqual(['a😀', 'b']);
});

test('an empty paragraph is one empty line', () => {
  expect(wrapText('', 32)).toEqual(['']);
});
