import { createSlice } from '@reduxjs/toolkit';

export const accountSlice = createSlice({
  name: 'account',
  initialState: { profile: null, settings: null, today: null },
  reducers: {
    accountChanged(state, { payload: { profile, settings } }) {
      state.profile = profile;
      state.settings = settings;
    },
    dateChanged(state, { payload: today }) {
      state.today = today;
    },
  },
});
