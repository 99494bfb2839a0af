import { createSlice } from '@reduxjs/toolkit';

import { shiftStarted } from './liveSlice';
import { logLoaded } from './logLoaded';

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
    opened(log, { payload: onboarded }) {
      log.phase = 'open';
      log.onboarded = onboarded;
    },
    openFailed(log, { payload: reason }) {
      log.phase = reason;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(logLoaded, (log, { payload: { settings, clients, activityTypes } }) => {
        Object.assign(log, { settings, clients, activityTypes, revision: log.revision + 1 });
      })
      .addCase(shiftStarted, (log, { payload: shift }) => {
        const client = log.clients.find(({ id }) => id === shift.clientId);
        if (client) client.lastShiftAt = shift.startAt;
        log.revision += 1;
      }),
});

export const { opened, openFailed } = slice.actions;
export const logReducer = slice.reducer;

export const selectSettings = (state) => state.log.settings;
export const selectClients = (state) => state.log.clients;
export const selectActivityTypes = (state) => state.log.activityTypes;
