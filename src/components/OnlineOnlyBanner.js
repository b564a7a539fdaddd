import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useIsOnline';
import { Banner } from './Banner';

/** Warns, while the phone is offline, that a form needs the server to save. */
export function OnlineOnlyBanner() {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <Banner
      tone="warning"
      icon="cloud-offline"
      title={t('onlineOnly.title')}
      message={t('onlineOnly.message')}
    />
  );
}
