/** Returns the cause of an `ImportProblem`, after its field when it has one. */
export function getProblemTitle(t, { code, field }) {
  return t(`import:problems.codes.${code}.title`, {
    field: field && t(`import:fields.${field}`),
  });
}
