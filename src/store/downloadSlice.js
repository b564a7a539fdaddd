import { createSlice } from '@reduxjs/toolkit';

export const downloadSlice = createSlice({
  name: 'download',
  initialState: {
    hasSucceeded: false,
    progress: null,
    completedAt: null,
    problem: null,
  },
  reducers: {
    feedAdvanced(state, { payload: { progress = null, completedAt = null } }) {
      state.progress = progress;
      state.completedAt = completedAt;
    },
    downloadSucceeded(state) {
      state.hasSucceeded = true;
      state.problem = null;
    },
    syncFailed(state, { payload: problem }) {
      state.problem = problem;
    },
  },
});
