import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MapPin } from '../../components';
import { isPinned } from '../../domain/mapRegion';
import { lightColors, radius } from '../../theme';
import { decodePath } from './decodePath';
import { RouteMap } from './RouteMap';
import { getStopTone } from './StopRow';

// More numbered pins than this hide the path and each other, so the other stops are dots.
const MAX_NUMBERED_PIN_COUNT = 5;

function StopDot({ tone }) {
  return <View style={[styles.dot, { backgroundColor: lightColors[tone] }]} />;
}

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

  const upcomingStops = stops
    .filter(stop => !stop.isDone)
    .slice(0, MAX_NUMBERED_PIN_COUNT);

  const markers = stops
    .map((stop, index) => {
      const { id, address, lat, lon } = stop.property;
      const number = index + 1;
      const tone = getStopTone(stop);
      const isNumbered =
        stops.length <= MAX_NUMBERED_PIN_COUNT || upcomingStops.includes(stop);
      return {
        id,
        lat,
        lon,
        label: t('plan.stopLabel', { number, address }),
        element: isNumbered ? (
          <MapPin text={number} tone={tone} />
        ) : (
          <StopDot tone={tone} />
        ),
        renderKey: `${number} ${tone} ${isNumbered}`,
        onPress: isNumbered ? () => onPressStop(stop) : undefined,
      };
    })
    // The earlier stops are drawn last, on top.
    .reverse()
    .filter(isPinned);

  return (
    <RouteMap
      framedPoints={[...path, ...framedProperties]}
      markers={markers}
      path={path}
    />
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: lightColors.paper,
    borderRadius: radius.round,
  },
});
