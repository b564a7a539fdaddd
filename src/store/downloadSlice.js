import { createSlice } from '@reduxjs/toolkit';

export const downloadSlice = createSlice({
  name: 'download',
  initialState: {
    isRunning: false,
    progress: null,
    completedAt: null,
    problem: null,
  },
  reducers: {
    downloadStarted(state) {
      state.isRunning = true;
    },
    feedAdvanced(state, { payload: { progress = null, completedAt = null } }) {
      state.progress = progress;
      state.completedAt = completedAt;
    },
    downloadSucceeded(state) {
      state.isRunning = false;
      state.problem = null;
    },
    downloadFailed(state, { payload: problem }) {
      state.isRunning = false;
      state.problem = problem;
    },
    syncFailed(state, { payload: problem }) {
      state.problem = problem;
    },
  },
});
