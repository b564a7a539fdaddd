import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '../../domain/deadline';
import { useToday } from '../../hooks/useToday';

/** Returns a function that words the time from today to `dueOn`. */
export function useTimeLeftFormatter() {
  const { t } = useTranslation('case');
  const today = useToday();

  return function formatTimeLeft(dueOn) {
    const dayCount = countDaysBetween(today, dueOn);
    if (dayCount === 0) {
      return t('followUp.dueToday');
    }
    return dayCount > 0
      ? t('followUp.daysLeft', { count: dayCount })
      : t('property:overdue', { count: -dayCount });
  };
}
