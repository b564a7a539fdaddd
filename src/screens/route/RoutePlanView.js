import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  Button,
  MapPanel,
  RowGroup,
  Screen,
  useSheets,
} from '../../components';
import { isPinned } from '../../domain/mapRegion';
import {
  useSaveRoutePlanMutation,
  useSetStopDoneMutation,
} from '../../store/mapQueries';
import { makeStyles, spacing } from '../../theme';
import { MapDataCredit } from './MapDataCredit';
import { PlanMap } from './PlanMap';
import { PlanSummary } from './PlanSummary';
import { StopRow } from './StopRow';
import { useOpenLink } from './useOpenLink';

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
  const styles = useStyles();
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

const useStyles = makeStyles(({ colors }) => ({
  panel: { maxHeight: '62%', gap: 0 },
  content: { gap: spacing.md, paddingBottom: spacing.sm },
  footer: {
    gap: spacing.xs,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
