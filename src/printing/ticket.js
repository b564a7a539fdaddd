/**
 * A ticket is a list of blocks, which `encodeTicket` prints and `TicketPaper` shows on screen.
 *
 * @typedef {{kind: 'text', text: string, label?: string, isBold?: boolean, isCentered?: boolean,
 *   isInverted?: boolean, isLarge?: boolean}} TextBlock
 * @typedef {TextBlock | {kind: 'rule'} | {kind: 'signature', dataUrl: string} | {kind: 'qrCode', url: string}} Block
 */

// Each factory returns undefined for absent content, which `joinSections` leaves out.

/** @returns {TextBlock | undefined} */
export function createText(text, style) {
  return text?.trim() ? { kind: 'text', text, ...style } : undefined;
}

/** A bold label with its value on the same line. */
export function createField(label, value) {
  return createText(value, { label });
}

/** A bold heading with its text below. */
export function createPassage(heading, text) {
  const body = createText(text);
  return body && [createText(heading, { isBold: true }), body];
}

export function createMark(text) {
  return createText(text, { isBold: true, isCentered: true, isInverted: true });
}

export function createTitle(text) {
  return createText(text.toUpperCase(), {
    isBold: true,
    isCentered: true,
    isLarge: true,
  });
}

/**
 * @param {Array[]} sections Blocks, nested to any depth. Falsy entries and empty sections are left out.
 * @returns {Block[]} The sections, separated by rules.
 */
export function joinSections(sections) {
  return sections
    .map(section => section.flat(Infinity).filter(Boolean))
    .filter(blocks => blocks.length > 0)
    .flatMap((blocks, index) =>
      index === 0 ? blocks : [{ kind: 'rule' }, ...blocks],
    );
}
