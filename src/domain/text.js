const SURROGATE_PAIR_OR_INVALID =
  /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g;
const COMBINING_MARKS = /\p{M}/gu;
const WORD = /[\p{L}\p{N}]+/gu;

// Letters that Unicode normalisation does not decompose.
const LETTER_EQUIVALENTS = {
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};
const UNDECOMPOSED_LETTERS = /[œæßøłđı]/g;

/** Removes NUL, which PostgreSQL rejects, and lone surrogates, which Go would replace. */
export function removeInvalidCharacters(text) {
  return text.replace(SURROGATE_PAIR_OR_INVALID, '$1');
}

/** `JSON.stringify`, with invalid characters removed from every string. */
export function serializeJson(value) {
  return JSON.stringify(value, (_key, member) =>
    typeof member === 'string' ? removeInvalidCharacters(member) : member,
  );
}

/** Splits `text` into lower-case words without accents or punctuation. */
export function splitSearchWords(text) {
  const foldedText = text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(UNDECOMPOSED_LETTERS, letter => LETTER_EQUIVALENTS[letter]);
  return foldedText.match(WORD) ?? [];
}

/** Compares by code unit, which orders ISO dates and IDs the same in every locale. */
export function compareText(first, second) {
  return (first > second) - (first < second);
}
