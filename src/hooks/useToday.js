import { useSelector } from 'react-redux';

/** Returns the `YYYY-MM-DD` date in the organisation's time zone, by the corrected clock. */
export function useToday() {
  return useSelector(state => state.account.today);
}
