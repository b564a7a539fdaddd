import { act, render, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppProviders } from '../../src/components/AppProviders';
import { DataProvider } from '../../src/hooks/DataProvider';
import { useRuntime } from '../../src/hooks/useRuntime';
import { useSession } from '../../src/hooks/useSession';

function SignedInGate({ app, children }) {
  app.runtime = useRuntime();
  return useSession().status === 'signedIn' ? children : null;
}

/**
 * Renders `element` in the app's providers, on the phone of a signed-in `app` from `startApp`.
 * `services` adds what the fake phone lacks, such as views.
 */
export async function renderSignedIn(app, element, services = {}) {
  await app.kill();
  render(
    <DataProvider services={{ ...app.phone.startProcess(), ...services }}>
      <SafeAreaProvider>
        <AppProviders>
          <SignedInGate app={app}>{element}</SignedInGate>
        </AppProviders>
      </SafeAreaProvider>
    </DataProvider>,
  );
  await waitFor(() => expect(app.session.status).toBe('signedIn'), {
    timeout: 20000,
  });
  await act(() => app.waitForSync());
}
