import { createSlice } from '@reduxjs/toolkit';
import { compareText } from '../domain/text';

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: [],
  reducers: {
    draftsChanged: (_state, { payload: drafts }) =>
      [...drafts].sort((first, second) =>
        compareText(second.updatedAt, first.updatedAt),
      ),
  },
});
