import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import {
  MapPin,
  PERMIT_VERDICT_APPEARANCES,
  WORK_STOPPED_APPEARANCE,
} from '../../components';
import { assessPermits } from '../../domain/permitVerdict';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../i18n/joinDetails';
import { useMapMarkersQuery } from '../../store/localQueries';
import { clusterProperties } from './clusterProperties';

// A pin is already a disc, so it takes the icon without its circle.
const PIN_ICONS = {
  none: 'alert',
  revoked: 'ban',
  suspended: 'pause',
  expired: 'close',
  pending: 'hourglass',
  valid: 'checkmark',
};

/**
 * Returns the map's markers in `region`: of `properties` if given, or else of the
 * whole register. `onPress` receives `{lat, lon, count, property?, members?}`.
 */
export function useMapMarkers({
  region,
  properties,
  selectedPropertyId,
  onPress,
}) {
  const { t } = useTranslation('home');
  const { formatNumber } = useFormatters();
  const today = useToday();
  const { data: registerClusters = [] } = useMapMarkersQuery(
    properties ? skipToken : region,
  );

  function describeProperty(property) {
    const { verdict } = assessPermits(property, today);
    const appearance = property.workStopped
      ? WORK_STOPPED_APPEARANCE
      : {
          tone: PERMIT_VERDICT_APPEARANCES[verdict].tone,
          icon: PIN_ICONS[verdict],
        };
    return {
      label: joinDetails(
        property.address,
        t(`common:permitSummaries.${verdict}`),
        property.workStopped && t('property:workStopped.title'),
      ),
      pinProps: { ...appearance, isLarge: property.id === selectedPropertyId },
    };
  }

  function describeCluster({ count }) {
    return {
      label: t('map.cluster', { count }),
      pinProps: { text: formatNumber(count) },
    };
  }

  return (
    properties ? clusterProperties(properties, region) : registerClusters
  ).map(cluster => {
    const { label, pinProps } = cluster.property
      ? describeProperty(cluster.property)
      : describeCluster(cluster);
    return {
      id: cluster.id,
      lat: cluster.lat,
      lon: cluster.lon,
      label,
      element: <MapPin {...pinProps} />,
      renderKey: JSON.stringify(pinProps),
      onPress: () => onPress(cluster),
    };
  });
}
