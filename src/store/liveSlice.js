import { createSlice } from '@reduxjs/toolkit';

import { trackingStatus } from '../services/tracking/status';
import { logLoaded } from './logSlice';

// A view of the active shift. SQLite holds the truth.
const slice = createSlice({
  name: 'live',
  initialState: () => ({ shift: null, activities: [], gps: trackingStatus(), quietSince: null }),
  reducers: {
    shiftStarted(live, { payload: shift }) {
      Object.assign(live, { shift, activities: [], quietSince: null });
    },
    distanceChanged({ shift }, { payload: { id, gpsKm, km } }) {
      if (shift?.id === id) Object.assign(shift, { gpsKm, km });
    },
    activityLogged(live, { payload: activity }) {
      live.activities.push(activity);
    },
    gpsChanged(live, { payload: gps }) {
      live.gps = gps;
    },
    quietChanged(live, { payload: quietSince }) {
      live.quietSince = quietSince;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(logLoaded, (live, { payload: { shift, activities } }) => {
      Object.assign(live, { shift, activities });
    }),
});

export const { shiftStarted, distanceChanged, activityLogged, gpsChanged, quietChanged } =
  slice.actions;
export const liveReducer = slice.reducer;

export const selectLiveShift = (state) => state.live.shift;
