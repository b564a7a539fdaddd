import { useTranslation } from 'react-i18next';
import { useSheets } from '../sheets/useSheets';

/**
 * Returns a function that reports a failed save: beside the fields that the
 * server names in `error.fields`, or else in a sheet.
 * @param {import('react-hook-form').UseFormReturn} form
 * @param {Record<string, string>} [fieldMessages] Messages by `field.code`, such as `parcelRef.duplicate`.
 */
export function useSaveFailure(form, fieldMessages = {}) {
  const { t } = useTranslation();
  const sheets = useSheets();

  return async function showSaveFailure(error) {
    const fieldErrors = (error.fields ?? []).filter(
      ({ field }) => form.getValues(field) !== undefined,
    );
    for (const { field, code } of fieldErrors) {
      const message =
        fieldMessages[`${field}.${code}`] ??
        t([`validation.${code}`, 'validation.invalid']);
      form.setError(field, { message });
    }
    if (fieldErrors.length === 0) {
      await sheets.showFailure({
        title: t('form.saveFailed'),
        error,
        message: t('form.inputKept'),
      });
    }
  };
}
