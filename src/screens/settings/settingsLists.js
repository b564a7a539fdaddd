/** Splits the text of a multiline input into its trimmed, non-blank lines. */
export function splitLines(text) {
  return text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
}

/** Returns `items` with `item` in place of the one that `isReplaced` finds, or else at the end. */
export function upsertItem(items, item, isReplaced) {
  return items.some(isReplaced)
    ? items.map(current => (isReplaced(current) ? item : current))
    : [...items, item];
}
