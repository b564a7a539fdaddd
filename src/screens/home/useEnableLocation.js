import { useTranslation } from 'react-i18next';
import { useSheets } from '../../components';
import { usePosition } from '../../hooks/usePosition';
import { useServices } from '../../hooks/useServices';

/**
 * Returns a function that asks for the location permission and resolves to
 * whether it is granted. After a refusal it offers the phone's Settings.
 */
export function useEnableLocation() {
  const { t } = useTranslation('home');
  const { permissions } = useServices();
  const { permission, requestPermission } = usePosition();
  const sheets = useSheets();

  return async function enableLocation() {
    if (permission === 'granted' || (await requestPermission()) === 'granted') {
      return true;
    }
    const shouldOpenSettings = await sheets.confirm({
      icon: 'location-outline',
      title: t('location.deniedTitle'),
      message: t('location.deniedMessage'),
      confirmLabel: t('common:actions.openSettings'),
    });
    if (shouldOpenSettings) {
      await permissions.openSettings();
    }
    return false;
  };
}
