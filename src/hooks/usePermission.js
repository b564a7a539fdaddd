import { useProfile } from './useProfile';

/** @param {import('../api/schema.gen').components['schemas']['Permission']} permission */
export function usePermission(permission) {
  return useProfile().permissions.includes(permission);
}
