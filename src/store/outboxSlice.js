import { createSlice } from '@reduxjs/toolkit';

/** The live state of the queue, by item ID: `{isSending}`, or `{problem, retryAt}` in backoff. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: {},
  reducers: {
    uploadStarted(state, { payload: id }) {
      state[id] = { isSending: true };
    },
    uploadDeferred(state, { payload: { id, problem, retryAt } }) {
      state[id] = { problem, retryAt };
    },
    uploadSettled(state, { payload: id }) {
      delete state[id];
    },
  },
});
