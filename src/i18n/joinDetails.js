/** Joins the short facts of a subtitle, leaving out those that are absent. */
export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}
