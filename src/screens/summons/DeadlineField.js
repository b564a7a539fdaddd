import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StepperField } from '../../components';
import constraints from '../../domain/constraints.gen.json';
import { addDays } from '../../domain/deadline';
import { findViolation } from '../../domain/validation';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';

const CONSTRAINT = {
  ...constraints.SummonsInput.deadlineDays,
  isInteger: true,
};

/** The deadline in days, with the date that it gives if the summons is issued today. */
export function DeadlineField() {
  const { t } = useTranslation('summons');
  const { formatDate } = useFormatters();
  const today = useToday();
  const dayCount = useWatch({ name: 'deadlineDays' });
  const isValid = !findViolation(dayCount, CONSTRAINT);

  return (
    <StepperField
      name="deadlineDays"
      label={t('deadline')}
      icon="time-outline"
      note={
        isValid
          ? t('dueOn', { date: formatDate(addDays(today, dayCount)) })
          : undefined
      }
      requiredMessage={t('common:validation.range', CONSTRAINT)}
      getUnit={count => t('dayUnit', { count })}
    />
  );
}
