import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';

/** Returns `{printers, error, isSearching, search}`, and searches on mount. */
export function usePrinterList() {
  const { appState, permissions, printer } = useServices();
  const [state, setState] = useState({ isSearching: true });

  const search = useCallback(async () => {
    setState(({ printers }) => ({ printers, isSearching: true }));
    try {
      setState({ printers: await printer.list(), isSearching: false });
    } catch (error) {
      setState({ error, isSearching: false });
    }
  }, [printer]);

  useEffect(() => {
    search();
  }, [search]);

  // The officer may be back from Settings. On Android a permission request itself pauses and
  // resumes the app, so searching without this check would request it in a loop.
  const hasFailed = Boolean(state.error);
  useEffect(() => {
    if (hasFailed) {
      return appState.subscribe(async isActive => {
        if (isActive && (await permissions.check('bluetooth')) === 'granted') {
          search();
        }
      });
    }
  }, [appState, hasFailed, permissions, search]);

  return { ...state, search };
}
