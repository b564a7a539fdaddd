import { useTranslation } from 'react-i18next';
import { useSheets } from '../../components';

/** Returns a function that shows why an action on a draft or an outbox item did not happen. */
export function useFailureSheet() {
  const { t } = useTranslation('outbox');
  const sheets = useSheets();
  return error =>
    sheets.showFailure({
      title: t('actionFailed.title'),
      error,
      message: t('actionFailed.message'),
    });
}
