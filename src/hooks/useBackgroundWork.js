import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { strings } from '../i18n/strings';
import { followAppState, watchTracking } from '../services/tracking';
import { gpsChanged, trackChanged } from '../store/liveSlice';
import { reloadLog } from '../store/logActions';
import { noticeShown } from '../store/noticeSlice';
import { checkPro } from '../store/proActions';

/** Connects tracking and the store's billing to an open log, for as long as screens are mounted. */
export function useBackgroundWork() {
  const dispatch = useDispatch();

  useEffect(() => {
    const reload = () =>
      dispatch(reloadLog()).catch(() => dispatch(noticeShown(strings.errors.notLoaded)));
    const stopWatching = watchTracking({
      onStatus: (status) => dispatch(gpsChanged(status)),
      onTrack: (live) => dispatch(trackChanged(live)),
      onLogChanged: reload,
    });
    const stopFollowing = followAppState();
    // Without an answer, the last known status stands.
    dispatch(checkPro()).catch(() => {});
    return () => {
      stopWatching();
      stopFollowing();
    };
  }, [dispatch]);
}
