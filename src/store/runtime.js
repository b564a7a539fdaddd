import { bindActionCreators, configureStore } from '@reduxjs/toolkit';
import {
  DEFAULT_PREFERENCES,
  readPreferences,
  writePreferences,
} from '../storage/preferences';
import { createSerialQueue } from '../sync/concurrency';
import { createPositionTracker } from '../sync/positionTracker';
import { deviceSlice } from './deviceSlice';
import { createSessionManager } from './sessionManager';

/** The whole data layer of one app process, without React. */
export function createRuntime(services) {
  const store = configureStore({ reducer: deviceSlice.reducer });
  const events = bindActionCreators(deviceSlice.actions, store.dispatch);
  const positionTracker = createPositionTracker(
    services,
    events.locationChanged,
  );
  const enqueuePreferenceWrite = createSerialQueue();
  let unsubscribers = [];

  const session = createSessionManager({
    services,
    getRecentPosition: positionTracker.getRecentPosition,
    onChange: change => {
      events.sessionChanged(change);
      applyConditions();
    },
  });

  function applyConditions() {
    const { conditions } = store.getState();
    const officerStore = session.getOfficerStore();
    officerStore?.setConditions(conditions);
    positionTracker.setActive(Boolean(officerStore) && conditions.isActive);
  }

  function updateConditions(patch) {
    const previousConditions = store.getState().conditions;
    events.conditionsChanged(patch);
    if (store.getState().conditions !== previousConditions) {
      applyConditions();
    }
  }

  async function start() {
    unsubscribers = [
      services.connectivity.subscribe(isOnline =>
        updateConditions({ isOnline }),
      ),
      services.appState.subscribe(isActive => updateConditions({ isActive })),
      services.signInBrowser.subscribe(session.handleLink),
    ];
    // Unreadable preferences must not keep the officer from their records.
    events.preferencesChanged(
      await readPreferences(services.files).catch(() => DEFAULT_PREFERENCES),
    );
    updateConditions({ isOnline: await services.connectivity.isOnline() });
    await session.restore();
    await session.handleLink(await services.signInBrowser.getInitialUrl());
  }

  async function stop() {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    await session.close();
  }

  /** Applies `patch` at once, and rejects if it cannot be saved. */
  function updatePreferences(patch) {
    const preferences = { ...store.getState().preferences, ...patch };
    events.preferencesChanged(preferences);
    return enqueuePreferenceWrite(() =>
      writePreferences(services.files, preferences),
    );
  }

  return { store, session, positionTracker, start, stop, updatePreferences };
}
