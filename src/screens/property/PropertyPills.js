import { useTranslation } from 'react-i18next';
import {
  PERMIT_VERDICT_APPEARANCES,
  Pill,
  PillRow,
  WORK_STOPPED_APPEARANCE,
} from '../../components';
import { countDaysBetween } from '../../domain/deadline';
import { assessPermits } from '../../domain/permitVerdict';

export function OverSurfacePill() {
  const { t } = useTranslation('property');
  return <Pill tone="warning" icon="resize" label={t('overSurface')} />;
}

/** The permit verdict of a property, and whatever else needs attention there. */
export function PropertyPills({ property, today }) {
  const { t } = useTranslation('property');
  const { verdict, isOverSurface } = assessPermits(property, today);
  const overdueDayCount = property.nextDueOn
    ? countDaysBetween(property.nextDueOn, today)
    : 0;
  return (
    <PillRow>
      <Pill
        label={t(`common:permitSummaries.${verdict}`)}
        {...PERMIT_VERDICT_APPEARANCES[verdict]}
      />
      {property.workStopped && (
        <Pill label={t('workStopped.title')} {...WORK_STOPPED_APPEARANCE} />
      )}
      {overdueDayCount > 0 && (
        <Pill
          tone="warning"
          icon="time"
          label={t('overdue', { count: overdueDayCount })}
        />
      )}
      {isOverSurface && <OverSurfacePill />}
      {property.registration === 'reported' && (
        <Pill tone="primary" icon="flag" label={t('reported.title')} />
      )}
    </PillRow>
  );
}
