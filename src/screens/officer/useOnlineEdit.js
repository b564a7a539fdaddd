import { useTranslation } from 'react-i18next';
import { showToast, useSheets } from '../../components';

/**
 * Returns a function that awaits a started mutation, then shows
 * `getSuccessMessage(reply)` in a toast, or the failure in a sheet.
 */
export function useOnlineEdit() {
  const { t } = useTranslation();
  const sheets = useSheets();

  return async function reportEdit(mutation, getSuccessMessage) {
    const { data, error } = await mutation;
    if (error) {
      await sheets.showFailure({ title: t('form.saveFailed'), error });
    } else {
      showToast(getSuccessMessage(data));
    }
  };
}
