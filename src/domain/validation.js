const isBlank = value =>
  value === null ||
  value === undefined ||
  (typeof value === 'string' && value.trim() === '');

/** Whether a form must refuse to leave a field with this constraint empty. */
export function isValueRequired({
  required,
  minLength,
  minItems,
  maxLength,
  maxItems,
}) {
  const hasSize = maxLength !== undefined || maxItems !== undefined;
  // A required string or array may still be empty, unless it has a minimum size.
  return Boolean(required) && (!hasSize || minLength > 0 || minItems > 0);
}

function findNumberViolation(value, { minimum, maximum, isInteger }) {
  if (Number.isNaN(value)) {
    return { code: 'number' };
  }
  if (isInteger && !Number.isInteger(value)) {
    return { code: 'integer' };
  }
  if (value < minimum || value > maximum) {
    return { code: 'range', minimum, maximum };
  }
  return undefined;
}

function findArrayViolation(items, { minItems, maxItems }) {
  if (items.length < minItems) {
    return { code: 'minItems' };
  }
  return items.length > maxItems
    ? { code: 'maxItems', maximum: maxItems }
    : undefined;
}

function findTextViolation(text, { maxLength, pattern }) {
  // JSON Schema counts code points, not UTF-16 units.
  if ([...text].length > maxLength) {
    return { code: 'maxLength', maximum: maxLength };
  }
  return pattern && !new RegExp(pattern).test(text)
    ? { code: 'invalid' }
    : undefined;
}

/**
 * Checks `value` against one field of constraints.gen.json.
 * @returns {{code: string, minimum?: number, maximum?: number} | undefined}
 */
export function findViolation(value, constraint) {
  if (isBlank(value)) {
    return isValueRequired(constraint) ? { code: 'required' } : undefined;
  }
  if (Array.isArray(value)) {
    return findArrayViolation(value, constraint);
  }
  if (typeof value === 'number') {
    return findNumberViolation(value, constraint);
  }
  return typeof value === 'string'
    ? findTextViolation(value, constraint)
    : undefined;
}

/** Parses typed digits with a decimal point or comma: null if blank, NaN if malformed. */
export function parseDecimal(text) {
  const compactText = text.replace(/\s/g, '').replace(',', '.');
  if (compactText === '') {
    return null;
  }
  return /^-?(\d+\.?\d*|\.\d+)$/.test(compactText) ? Number(compactText) : NaN;
}

/** Returns form values as a request body: strings trimmed, blank values left out. */
export function omitBlankValues(values) {
  return Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => !isBlank(value))
      .map(([name, value]) => [
        name,
        typeof value === 'string' ? value.trim() : value,
      ]),
  );
}
