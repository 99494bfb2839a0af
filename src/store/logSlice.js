import { createSlice, original } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

// The small tables, held whole. Shifts are read by the screens that show them, again at each
// `revision`.
const slice = createSlice({
  name: 'log',
  initialState: {
    isOpen: false,
    /** Why the log cannot be used, if it cannot. */
    failure: null,
    /** Counts restores, after which no screen may keep what it held. */
    edition: 0,
    isFlagged: false,
    settings: null,
    clients: [],
    activityTypes: [],
    drafts: [],
    revision: 0,
  },
  reducers: {
    flagRead(log, { payload: isFlagged }) {
      log.isFlagged = isFlagged;
    },
    opened(log) {
      Object.assign(log, { isOpen: true, failure: null });
    },
    closed(log) {
      log.isOpen = false;
    },
    logFailed(log, { payload: reason }) {
      if (log.failure !== 'damaged') log.failure = reason;
    },
    logReplaced(log) {
      log.edition += 1;
    },
    logLoaded(log, { payload }) {
      // A table that is unchanged keeps its identity, so that its screens are not drawn again.
      for (const table of ['settings', 'clients', 'activityTypes', 'drafts']) {
        if (!isEqual(original(log)[table], payload[table])) log[table] = payload[table];
      }
      log.revision += 1;
    },
  },
});

export const { closed, flagRead, logFailed, logLoaded, logReplaced, opened } = slice.actions;
export const logReducer = slice.reducer;

export const selectSettings = (state) => state.log.settings;
export const selectClients = (state) => state.log.clients;
export const selectActivityTypes = (state) => state.log.activityTypes;
export const selectDrafts = (state) => state.log.drafts;
export const selectIsSetUp = ({ log }) => log.settings?.isSetUp ?? log.isFlagged;
