// Hebrew, Arabic, Syriac, Thaana and N'Ko, with their presentation forms.
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LETTER = /\p{L}/u;

/** The first letter sets a paragraph's direction, as in the Unicode bidirectional algorithm. */
export function isRightToLeft(text) {
  return RIGHT_TO_LEFT.test(text.match(LETTER)?.[0] ?? '');
}
