import { useTranslation } from 'react-i18next';
import { useFormatters } from './useFormatters';

/** Returns a function that words a phone's clock minus the server's, in seconds. */
export function useClockSkewText() {
  const { t } = useTranslation('officer');
  const { formatDuration } = useFormatters();
  return skewSeconds =>
    t(skewSeconds > 0 ? 'devices.clockAhead' : 'devices.clockBehind', {
      duration: formatDuration(Math.abs(skewSeconds)),
    });
}
