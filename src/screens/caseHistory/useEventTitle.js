import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';

/** Returns a function that names a case event with its main fact. */
export function useEventTitle() {
  const { t } = useTranslation('case');
  const { formatDate, formatPercent } = useFormatters();

  return function getEventTitle({ type, method, dueOn, progressPct }) {
    if (type === 'deliveryAttempt') {
      return t(`delivery.methods.${method}`);
    }
    if (type === 'visit' && progressPct !== undefined) {
      return t('events.visitWithProgress', {
        percent: formatPercent(progressPct),
      });
    }
    return t(`events.${type}`, { date: dueOn && formatDate(dueOn) });
  };
}
