/** Returns an unanswered item. Without `label` it is one that the officer adds and names. */
export function createChecklistItem(label) {
  return {
    label: label ?? '',
    pass: null,
    note: '',
    isAdded: label === undefined,
  };
}

export function createChecklist(template) {
  return template
    ? template.items.map(label => createChecklistItem(label))
    : [createChecklistItem()];
}

/** Whether replacing `items` would lose something that the officer entered. */
export function hasChecklistInput(items) {
  return items.some(
    ({ label, pass, note, isAdded }) =>
      pass !== null || note !== '' || (isAdded && label !== ''),
  );
}
