import { useTranslation } from 'react-i18next';
import { Pill, Touchable } from '../../components';
import { usePosition } from '../../hooks/usePosition';
import { useWorkspace } from '../../hooks/useWorkspace';

/** Says whether the next photo gets a position. */
export function PositionPill() {
  const { t } = useTranslation('photo');
  const { permission, requestPermission } = usePosition();
  const position = useWorkspace().getRecentPosition();

  if (position) {
    const meters = Math.round(position.accuracyMeters);
    return (
      <Pill
        tone="success"
        icon="location"
        label={t('camera.position', { meters })}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <Touchable hitSlop={12} onPress={requestPermission}>
        <Pill
          tone="warning"
          icon="location"
          label={t('camera.allowLocation')}
        />
      </Touchable>
    );
  }
  return <Pill tone="warning" icon="location" label={t('camera.noPosition')} />;
}
