import { createSlice } from '@reduxjs/toolkit';

/** The state that does not belong to an officer. `preferences` is null until it has been read. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    session: { status: 'loading', problem: null },
    preferences: null,
    conditions: { isOnline: true, isActive: true },
    location: { permission: null, position: null },
  },
  reducers: {
    sessionChanged(state, { payload: { status, problem = null } }) {
      state.session = { status, problem };
    },
    preferencesChanged(state, { payload: preferences }) {
      state.preferences = preferences;
    },
    conditionsChanged(state, { payload: patch }) {
      Object.assign(state.conditions, patch);
    },
    locationChanged(state, { payload: patch }) {
      Object.assign(state.location, patch);
    },
  },
});
