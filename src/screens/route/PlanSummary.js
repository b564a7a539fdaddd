import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useWorkspace';
import { joinDetails } from '../../i18n/joinDetails';
import { DriveFigures } from './DriveFigures';

/** The driving that is left, and the progress through the round. */
export function PlanSummary({ plan: { stops, plannedAt } }) {
  const { t } = useTranslation('route');
  const { clock } = useWorkspace();
  const { formatRelativeDateTime } = useFormatters();
  const remainingStops = stops.filter(stop => !stop.isDone);
  const remainingLegs = remainingStops.flatMap(stop => stop.leg ?? []);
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
