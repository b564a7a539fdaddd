import { fitsCodePage } from './codePage';
import { isRightToLeft } from './textDirection';
import { wrapText } from './wrapText';

/**
 * One printed line. `label` is bold and comes before `text`.
 * @typedef {{label: string, text: string, align: 'left' | 'center' | 'right', isBold: boolean,
 *   isInverted: boolean, scale: number, isRightToLeft: boolean}} Line
 */

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
const NON_ASCII_OR_CONTROL = /[^ -~]/gu;

function formatCodePoint(character) {
  const hexadecimal = character.codePointAt(0).toString(16).toUpperCase();
  return `[U+${hexadecimal.padStart(4, '0')}]`;
}

/** A control character, or one that no font has, prints as its code point. */
function escapeUnprintable(paragraph, hasGlyph) {
  return paragraph
    .normalize('NFC')
    .replace(/\t/g, ' ')
    .replace(NON_ASCII_OR_CONTROL, character =>
      fitsCodePage(character) || hasGlyph(character)
        ? character
        : formatCodePoint(character),
    );
}

function layOutParagraph(label, paragraph, block, columnCount) {
  const scale = block.isLarge ? 2 : 1;
  const isParagraphRightToLeft = isRightToLeft(label + paragraph);
  const startAlign = isParagraphRightToLeft ? 'right' : 'left';
  const padding = block.isInverted ? ' ' : '';
  const availableColumnCount =
    Math.floor(columnCount / scale) - 2 * padding.length;
  // No-break spaces keep the whole label on the first line.
  const prefix = label.replace(/ /g, '\u00a0');

  return wrapText(`${prefix} ${paragraph}`, availableColumnCount).map(
    (text, index) => {
      const labelLength = index === 0 ? label.length : 0;
      return {
        label: text.slice(0, labelLength),
        text: padding + text.slice(labelLength) + padding,
        align: block.isCentered ? 'center' : startAlign,
        isBold: Boolean(block.isBold),
        isInverted: Boolean(block.isInverted),
        scale,
        isRightToLeft: isParagraphRightToLeft,
      };
    },
  );
}

/**
 * @param {import('./ticket').TextBlock} block
 * @param {(character: string) => boolean} hasGlyph
 * @returns {Line[]}
 */
export function layOutLines(block, columnCount, hasGlyph) {
  const paragraphs = block.text
    .split(LINE_BREAK)
    .map(paragraph => escapeUnprintable(paragraph, hasGlyph));
  // On one line with its label, the digits and punctuation of a right-to-left value change sides.
  if (block.label && isRightToLeft(paragraphs[0])) {
    paragraphs.unshift('');
  }
  return paragraphs.flatMap((paragraph, index) => {
    const label = index === 0 ? (block.label ?? '') : '';
    return layOutParagraph(label, paragraph, block, columnCount);
  });
}
