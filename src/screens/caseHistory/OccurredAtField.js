import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../components';
import { useWorkspace } from '../../hooks/useWorkspace';

/** The form's `occurredAt`, which cannot be in the future. */
export function OccurredAtField() {
  const { t } = useTranslation('case');
  const { clock } = useWorkspace();
  return (
    <DateTimeField
      name="occurredAt"
      icon="calendar-outline"
      label={t('event.occurredAt')}
      maximumDate={new Date(clock.now())}
      validate={time =>
        Date.parse(time) > clock.now() ? t('event.futureTime') : undefined
      }
    />
  );
}
