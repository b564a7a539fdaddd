import CodepageEncoder from '@point-of-sale/codepage-encoder';

export const CODE_PAGE = 'cp437';

const DELETE = 0x7f;
const FIRST_PRINTABLE_BYTE = 0x20;

/**
 * The character of each printable byte. Code page 437 also assigns symbols to the
 * control bytes (an arrow to ESC, for one), which a printer would run as commands.
 */
export const CHARACTER_BY_BYTE = new Map(
  CodepageEncoder.getEncoding(CODE_PAGE)
    .codepoints.map((codePoint, byte) => [
      byte,
      String.fromCodePoint(codePoint),
    ])
    .filter(([byte]) => byte >= FIRST_PRINTABLE_BYTE && byte !== DELETE),
);

const PRINTABLE_CHARACTERS = new Set(CHARACTER_BY_BYTE.values());

export function fitsCodePage(text) {
  return [...text].every(character => PRINTABLE_CHARACTERS.has(character));
}
