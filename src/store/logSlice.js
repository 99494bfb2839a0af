import { createSlice, original } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

// The small tables, held whole. Shifts are read by the screens that show them, again at each
// `revision`.
const slice = createSlice({
  name: 'log',
  initialState: {
    phase: 'opening',
    onboarded: false,
    settings: null,
    clients: [],
    activityTypes: [],
    revision: 0,
  },
  reducers: {
    onboardedChanged(log, { payload: onboarded }) {
      log.onboarded = onboarded;
    },
    opened(log) {
      log.phase = 'open';
    },
    openFailed(log, { payload: reason }) {
      log.phase = reason;
    },
    logLoaded(log, { payload }) {
      // A table that is unchanged keeps its identity, so that its screens are not drawn again.
      for (const table of ['settings', 'clients', 'activityTypes']) {
        if (!isEqual(original(log)[table], payload[table])) log[table] = payload[table];
      }
      log.revision += 1;
    },
  },
});

export const { logLoaded, onboardedChanged, opened, openFailed } = slice.actions;
export const logReducer = slice.reducer;

export const selectSettings = (state) => state.log.settings;
export const selectClients = (state) => state.log.clients;
export const selectActivityTypes = (state) => state.log.activityTypes;
