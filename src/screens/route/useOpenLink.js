import { useTranslation } from 'react-i18next';
import { useSheets } from '../../components';
import { useServices } from '../../hooks/useServices';

/** Returns functions that open another app, and explain when the phone has none for the job. */
export function useOpenLink() {
  const { t } = useTranslation('route');
  const { links } = useServices();
  const sheets = useSheets();

  return {
    openNavigationApp: ({ lat, lon, address }) =>
      links.openNavigationApp({ lat, lon, label: address }).catch(() =>
        sheets.showFailure({
          icon: 'navigate-outline',
          title: t('navigationApp.failedTitle'),
          message: t('navigationApp.failedMessage'),
        }),
      ),
    openUrl: url =>
      links.openUrl(url).catch(() =>
        sheets.showFailure({
          icon: 'globe-outline',
          title: url,
          message: t('problem:browser_unavailable'),
        }),
      ),
  };
}
