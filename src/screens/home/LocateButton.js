import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, useSheets } from '../../components';
import { usePosition } from '../../hooks/usePosition';
import { useServices } from '../../hooks/useServices';
import { useEnableLocation } from './useEnableLocation';

/** Calls `onLocate` with the phone's position, or says why there is none. */
export function LocateButton({ label, onLocate, style }) {
  const { t } = useTranslation('home');
  const { location } = useServices();
  const { position } = usePosition();
  const enableLocation = useEnableLocation();
  const sheets = useSheets();
  const [isLocating, setIsLocating] = useState(false);

  async function locate() {
    if (!(await enableLocation())) {
      return;
    }
    setIsLocating(true);
    const fix =
      position ?? (await location.getCurrentPosition().catch(() => null));
    setIsLocating(false);
    if (fix) {
      onLocate(fix);
    } else {
      await sheets.showFailure({
        icon: 'locate-outline',
        title: t('location.noFixTitle'),
        message: t('location.noFixMessage'),
      });
    }
  }

  return (
    <IconButton
      isFloating
      icon="locate-outline"
      label={label}
      disabled={isLocating}
      onPress={locate}
      style={style}
    />
  );
}
