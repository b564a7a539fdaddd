import { useTranslation } from 'react-i18next';
import { AppText } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';

/** Says that the server has records of this case which the phone lacks. */
export function OutdatedHistoryNotice() {
  const { t } = useTranslation('case');
  return (
    <AppText variant="secondary">
      {t(useIsOnline() ? 'history.downloading' : 'history.incompleteOffline')}
    </AppText>
  );
}
