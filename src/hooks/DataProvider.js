import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { createRuntime } from '../store/runtime';
import { RuntimeContext, useDeviceSelector, useRuntime } from './useRuntime';
import { ServicesProvider } from './useServices';
import { WorkspaceContext } from './useWorkspace';

function OfficerProvider({ children }) {
  const runtime = useRuntime();
  const isReady = useDeviceSelector(state => state.preferences !== null);
  const session = useDeviceSelector(state => state.session);
  if (!isReady) {
    return null;
  }
  if (session.status !== 'signedIn') {
    return children;
  }
  const { store, workspace } = runtime.session.getOfficerStore();
  return (
    <Provider key={workspace.officerId} store={store}>
      <WorkspaceContext value={workspace}>{children}</WorkspaceContext>
    </Provider>
  );
}

/** Runs the data layer. `children` remount when an officer signs in or out. */
export function DataProvider({ services, children }) {
  const [runtime] = useState(() => createRuntime(services));

  useEffect(() => {
    runtime.start();
    return () => {
      runtime.stop();
    };
  }, [runtime]);

  return (
    <ServicesProvider value={services}>
      <RuntimeContext value={runtime}>
        <OfficerProvider>{children}</OfficerProvider>
      </RuntimeContext>
    </ServicesProvider>
  );
}
