import { configureStore } from '@reduxjs/toolkit';

import { liveReducer } from './liveSlice';
import { logReducer } from './logSlice';
import { noticeReducer } from './noticeSlice';

export const store = configureStore({
  reducer: { log: logReducer, live: liveReducer, notice: noticeReducer },
  // Otherwise a browser extension could read client names and notes from a release build.
  devTools: __DEV__,
});
