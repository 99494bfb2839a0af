import { createSlice } from '@reduxjs/toolkit';

import { trackingStatus } from '../services/tracking';
import { logLoaded } from './logSlice';

// A view of the active shift. SQLite holds the truth. `track` is null until tracking first saves it.
const slice = createSlice({
  name: 'live',
  initialState: () => ({
    shift: null,
    activities: [],
    lastLogged: null,
    track: null,
    gps: trackingStatus(),
  }),
  reducers: {
    shiftStarted(live, { payload: shift }) {
      Object.assign(live, { shift, activities: [], track: null });
    },
    trackChanged(live, { payload: { shift, track } }) {
      if (live.shift?.id !== shift.id) return;
      const { gpsKm, km, tripChoices, endAt } = shift;
      Object.assign(live.shift, { gpsKm, km, tripChoices, endAt });
      live.track = track;
    },
    activityLogged(live, { payload: { activity, loggedAt } }) {
      live.activities.push(activity);
      live.lastLogged = { id: activity.id, loggedAt };
    },
    gpsChanged(live, { payload: gps }) {
      live.gps = gps;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(logLoaded, (live, { payload: { shift, activities } }) => {
      if (live.shift?.id !== shift?.id) live.track = null;
      Object.assign(live, { shift, activities });
    }),
});

export const { shiftStarted, trackChanged, activityLogged, gpsChanged } = slice.actions;
export const liveReducer = slice.reducer;

export const selectLiveShift = (state) => state.live.shift;
export const selectLiveTrack = (state) => state.live.track;
