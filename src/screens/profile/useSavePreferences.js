import { useTranslation } from 'react-i18next';
import { useSheets } from '../../components';
import { usePreferences } from '../../hooks/usePreferences';

/** Returns `updatePreferences`, with a sheet when the write fails. */
export function useSavePreferences() {
  const { t } = useTranslation();
  const { updatePreferences } = usePreferences();
  const sheets = useSheets();
  return patch =>
    updatePreferences(patch).catch(error =>
      sheets.showFailure({ title: t('form.saveFailed'), error }),
    );
}
