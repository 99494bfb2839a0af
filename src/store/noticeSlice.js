import { createSlice } from '@reduxjs/toolkit';

import { strings } from '../i18n/strings';

const slice = createSlice({
  name: 'notice',
  initialState: null,
  reducers: {
    noticeShown: (_, { payload: text }) => text,
    noticeCleared: () => null,
  },
});

export const { noticeShown, noticeCleared } = slice.actions;
export const noticeReducer = slice.reducer;

/** For a change with no form to show its error in. Resolves to whether it was saved. */
export const orNotify =
  (change, failure = strings.errors.notSaved) =>
  (dispatch) =>
    dispatch(change).then(
      () => true,
      () => {
        dispatch(noticeShown(failure));
        return false;
      },
    );
