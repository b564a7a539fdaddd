/** Joins the lines of a subtitle, leaving out those that are absent. */
export function joinLines(...lines) {
  return lines.filter(Boolean).join('\n');
}
