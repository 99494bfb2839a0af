import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { SECOND } from '../domain/time';
import { strings } from '../i18n/strings';
import { alignTracking, isOnScreen } from '../services/tracking/alignment';
import { watchTracking } from '../services/tracking/status';
import { followAppState } from '../services/tracking/upkeep';
import { distanceChanged, gpsChanged, quietChanged } from '../store/liveSlice';
import { reloadLog } from '../store/logActions';
import { noticeShown } from '../store/noticeSlice';
import { checkPro } from '../store/proActions';

/** Android's quick settings switch location on and off without the app leaving the screen. */
const RECHECK_ACCESS = 10 * SECOND;

/** Connects tracking and the store's billing to an open log, for as long as screens are mounted. */
export function useBackgroundWork() {
  const dispatch = useDispatch();
  const hasShift = useSelector((state) => state.live.shift !== null);

  useEffect(() => {
    const reload = () =>
      dispatch(reloadLog()).catch(() => dispatch(noticeShown(strings.errors.notLoaded)));
    const stopWatching = watchTracking({
      onStatus: (status) => dispatch(gpsChanged(status)),
      onDistance: (shift) => dispatch(distanceChanged(shift)),
      onQuiet: (since) => dispatch(quietChanged(since)),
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

  useEffect(() => {
    if (!hasShift) return undefined;
    const timer = setInterval(() => isOnScreen() && alignTracking(), RECHECK_ACCESS);
    return () => clearInterval(timer);
  }, [hasShift]);
}
