import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  MapPanel,
  MapPin,
  RowGroup,
  Screen,
  useSheets,
} from '../../components';
import { isPinned } from '../../domain/mapRegion';
import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useWorkspace';
import { joinDetails } from '../../i18n/joinDetails';
import {
  useSaveRoutePlanMutation,
  useSetStopDoneMutation,
} from '../../store/mapQueries';
import { spacing } from '../../theme';
import { decodePath } from './decodePath';
import { DriveFigures } from './DriveFigures';
import { MapDataCredit } from './MapDataCredit';
import { RouteMap } from './RouteMap';
import { getStopTone, StopRow } from './StopRow';
import { useOpenLink } from './useOpenLink';

const listLegs = stops => stops.flatMap(stop => stop.leg ?? []);

function PlanSummary({ plan: { stops, plannedAt } }) {
  const { t } = useTranslation('route');
  const { clock } = useWorkspace();
  const { formatRelativeDateTime } = useFormatters();
  const remainingStops = stops.filter(stop => !stop.isDone);
  const remainingLegs = listLegs(remainingStops);
  const sumLegs = key => remainingLegs.reduce((sum, leg) => sum + leg[key], 0);

  return (
    <View>
      {remainingLegs.length > 0 ? (
        <DriveFigures
          durationSeconds={sumLegs('durationSeconds')}
          distanceMeters={sumLegs('distanceMeters')}
        />
      ) : (
        <AppText variant="pageTitle">
          {remainingStops.length === 0
            ? t('plan.complete')
            : t('plan.remaining', { count: remainingStops.length })}
        </AppText>
      )}
      <AppText variant="secondary">
        {joinDetails(
          t('plan.progress', {
            count: stops.length - remainingStops.length,
            total: stops.length,
          }),
          t('plan.plannedAt', {
            dateTime: formatRelativeDateTime(plannedAt, clock.now()),
          }),
        )}
      </AppText>
    </View>
  );
}

function PlanMap({ stops, onPressStop }) {
  const { t } = useTranslation('route');
  const [path, framedPoints] = useMemo(() => {
    const points = listLegs(stops).flatMap(decodePath);
    const pins = stops
      .filter(stop => !stop.isUnreachable || points.length === 0)
      .map(stop => stop.property)
      .filter(isPinned);
    return [points, [...points, ...pins]];
  }, [stops]);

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

  return <RouteMap framedPoints={framedPoints} markers={markers} path={path} />;
}

function usePlanActions() {
  const { t } = useTranslation('route');
  const sheets = useSheets();
  const [savePlan] = useSaveRoutePlanMutation();
  const [setStopDone] = useSetStopDoneMutation();
  const reportFailure = mutation =>
    mutation
      .unwrap()
      .catch(error =>
        sheets.showFailure({ title: t('common:form.saveFailed'), error }),
      );

  const clearPlan = () => reportFailure(savePlan(null));
  return {
    clearPlan,
    toggleDone: ({ id, isDone }) =>
      reportFailure(setStopDone({ id, isDone: !isDone })),
    async confirmClearPlan() {
      const isConfirmed = await sheets.confirm({
        icon: 'trash-outline',
        title: t('plan.clearTitle'),
        message: t('plan.clearMessage'),
        confirmLabel: t('plan.clear'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await clearPlan();
      }
    },
  };
}

/** The stored round: its map, its stops in order, and the way to the next one. */
export function RoutePlanView({ plan, onEdit }) {
  const { t } = useTranslation('route');
  const navigation = useNavigation();
  const { openNavigationApp } = useOpenLink();
  const { clearPlan, confirmClearPlan, toggleDone } = usePlanActions();
  const nextStop = plan.stops.find(
    stop => !stop.isDone && isPinned(stop.property),
  );
  const openStop = stop =>
    navigation.navigate('PropertyDetail', { propertyId: stop.id });

  return (
    <Screen
      title={t('plan.title')}
      actions={[
        { icon: 'create-outline', label: t('plan.edit'), onPress: onEdit },
        {
          icon: 'trash-outline',
          label: t('plan.clear'),
          onPress: confirmClearPlan,
        },
      ]}
    >
      <PlanMap stops={plan.stops} onPressStop={openStop} />
      <MapPanel style={styles.panel}>
        <ScrollView contentContainerStyle={styles.content}>
          <PlanSummary plan={plan} />
          <RowGroup>
            {plan.stops.map((stop, index) => (
              <StopRow
                key={stop.id}
                stop={stop}
                number={index + 1}
                isNext={stop === nextStop}
                onPress={() => openStop(stop)}
                onToggleDone={() => toggleDone(stop)}
              />
            ))}
          </RowGroup>
        </ScrollView>
        <View style={styles.footer}>
          <MapDataCredit />
          {nextStop ? (
            <Button
              icon="navigate"
              label={t('plan.navigate', {
                number: plan.stops.indexOf(nextStop) + 1,
              })}
              onPress={() => openNavigationApp(nextStop.property)}
            />
          ) : (
            <Button label={t('plan.startAnother')} onPress={clearPlan} />
          )}
        </View>
      </MapPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '62%', gap: 0 },
  content: { gap: spacing.md, paddingBottom: spacing.sm },
  footer: { gap: spacing.xs },
});
