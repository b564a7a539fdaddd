import { useContext } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import constraints from '../../domain/constraints.gen.json';
import { findViolation, isValueRequired } from '../../domain/validation';
import { FormScreenContext } from './FormScreenContext';

const MISSING_VALUE_CODES = ['required', 'minItems'];

/**
 * Binds an input to the form, with the limits of the form's schema.
 * @param {object} options
 * @param {string} options.name
 * @param {object} [options.constraint] Adds to or overrides the schema's limits.
 * @param {string} [options.requiredMessage] Says what to enter.
 * @param {(value: any, values: object) => string | undefined} [options.validate] Returns an error message.
 */
export function useField({
  name,
  constraint: overrides,
  requiredMessage,
  validate,
}) {
  const { t } = useTranslation();
  const { schema } = useContext(FormScreenContext);
  const constraint = { ...constraints[schema]?.[name], ...overrides };

  function findErrorMessage(value, values) {
    const violation = findViolation(value, constraint);
    if (!violation) {
      return validate?.(value, values);
    }
    if (requiredMessage && MISSING_VALUE_CODES.includes(violation.code)) {
      return requiredMessage;
    }
    return t(`validation.${violation.code}`, violation);
  }

  const { field, fieldState } = useController({
    name,
    rules: { validate: findErrorMessage },
  });
  return {
    value: field.value,
    onChange: field.onChange,
    onBlur: field.onBlur,
    error: fieldState.error?.message,
    isRequired: isValueRequired(constraint),
    constraint,
  };
}
