import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MapPin } from '../../components';
import { isPinned } from '../../domain/mapRegion';
import { decodePath } from './decodePath';
import { RouteMap } from './RouteMap';
import { getStopTone } from './StopRow';

export function PlanMap({ stops, onPressStop }) {
  const { t } = useTranslation('route');
  const path = useMemo(
    () => stops.flatMap(stop => (stop.leg ? decodePath(stop.leg) : [])),
    [stops],
  );
  // A distant, unreachable stop would shrink the drive to a dot.
  const framedProperties = stops
    .filter(stop => !stop.isUnreachable || path.length === 0)
    .map(stop => stop.property)
    .filter(isPinned);

  const markers = stops
    .map((stop, index) => ({
      id: stop.id,
      lat: stop.property.lat,
      lon: stop.property.lon,
      label: t('plan.stopLabel', {
        number: index + 1,
        address: stop.property.address,
      }),
      element: <MapPin text={index + 1} tone={getStopTone(stop)} />,
      renderKey: `${index} ${getStopTone(stop)}`,
      onPress: () => onPressStop(stop),
    }))
    .filter(isPinned);

  return (
    <RouteMap
      framedPoints={[...path, ...framedProperties]}
      markers={markers}
      path={path}
    />
  );
}
