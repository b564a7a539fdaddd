import { useSelector } from 'react-redux';

/** @returns {import('../api/schema.gen').components['schemas']['Settings']} */
export function useSettings() {
  return useSelector(state => state.account.settings);
}
