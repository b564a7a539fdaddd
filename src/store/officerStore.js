import {
  bindActionCreators,
  combineSlices,
  configureStore,
} from '@reduxjs/toolkit';
import { trimFileCache } from '../storage/fileCache';
import { openWorkspace } from '../sync/workspace';
import { accountSlice } from './accountSlice';
import { downloadSlice } from './downloadSlice';
import { draftsSlice } from './draftsSlice';
import { localApi } from './localApi';
import { outboxSlice } from './outboxSlice';
import { remoteApi } from './remoteApi';

const reducer = combineSlices(
  accountSlice,
  downloadSlice,
  draftsSlice,
  outboxSlice,
  localApi,
  remoteApi,
);

const WORKSPACE_EVENTS = {
  ...accountSlice.actions,
  ...downloadSlice.actions,
  ...draftsSlice.actions,
  ...outboxSlice.actions,
  dataChanged: localApi.util.invalidateTags,
};

/** Opens an officer's workspace together with the store that follows it. */
export async function openOfficerStore(options) {
  const store = configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { getWorkspace: () => workspace } },
        // Both checks walk every cached list on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(localApi.middleware, remoteApi.middleware),
  });
  const workspace = await openWorkspace({
    ...options,
    observer: bindActionCreators(WORKSPACE_EVENTS, store.dispatch),
  });

  return {
    store,
    workspace,

    setConditions(conditions) {
      const { onOnline, onOffline } = remoteApi.internalActions;
      if (conditions.isOnline !== store.getState().remote.config.online) {
        store.dispatch(conditions.isOnline ? onOnline() : onOffline());
      }
      workspace.engine.setConditions(conditions);
      if (conditions.isActive) {
        // A cache that stays too large is trimmed at the next return to the foreground.
        trimFileCache(workspace).catch(() => {});
      }
    },

    async close() {
      await workspace.close();
      store.dispatch(localApi.util.resetApiState());
      store.dispatch(remoteApi.util.resetApiState());
    },
  };
}
