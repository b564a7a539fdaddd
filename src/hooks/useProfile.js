import { useSelector } from 'react-redux';

/** @returns {import('../api/schema.gen').components['schemas']['Profile']} */
export function useProfile() {
  return useSelector(state => state.account.profile);
}
