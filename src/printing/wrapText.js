const CHARACTER_WITH_MARKS = /\P{M}\p{M}*|\p{M}+/gu;
const NO_BREAK_SPACE = /[\u00a0\u202f]/g;

/**
 * Breaks one paragraph at spaces, and inside a word only when the word is longer than a line.
 * A combining mark stays with its base character and takes no column.
 * @returns {string[]} At least one line.
 */
export function wrapText(paragraph, columnCount) {
  const lines = [];
  let line = [];
  for (const word of paragraph.split(' ')) {
    const characters = word.match(CHARACTER_WITH_MARKS) ?? [];
    if (characters.length === 0) {
      continue;
    }
    if (line.length > 0 && line.length + 1 + characters.length > columnCount) {
      lines.push(line);
      line = [];
    }
    line = line.length > 0 ? [...line, ' ', ...characters] : characters;
    while (line.length > columnCount) {
      lines.push(line.splice(0, columnCount));
    }
  }
  lines.push(line);
  return lines.map(characters =>
    characters.join('').replace(NO_BREAK_SPACE, ' '),
  );
}
