import { useDeviceSelector, useRuntime } from './useRuntime';

export function useSession() {
  const { signIn, signOut, restore } = useRuntime().session;
  const { status, problem } = useDeviceSelector(state => state.session);
  return { status, problem, signIn, signOut, retry: restore };
}
