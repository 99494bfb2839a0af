import { withKmCarried } from './kmCorrections';
import { measuredFigures } from './shiftKm';
import { clockMinutesBetween } from './time';
import { shiftTime } from './tracking/shiftTime';
import { measureShift } from './trips/measurement';

/**
 * What a Stop at `phoneTime` makes of a running shift that is given `endAt`: the `changes` to the
 * shift, and its `track`. The confirmation shows this, and Stop saves it.
 */
export function endedAt({ shift, track }, endAt, phoneTime) {
  // An end that is now by a changed clock cuts no travel off, although it is earlier in shift time.
  const isPhonesNow =
    track.correction !== 0 && Math.abs(clockMinutesBetween(endAt, phoneTime)) <= 2;
  const stopped = { ...track, stoppedAt: isPhonesNow ? endAt : shiftTime(track, phoneTime) };
  const { km, kmBasis } = shift.kmEdited
    ? withKmCarried(shift, { ...shift, endAt }, stopped)
    : shift;
  return { changes: { endAt, km, kmBasis }, track: stopped };
}

export function kmIfEndedAt(running, endAt, phoneTime) {
  const { changes, track } = endedAt(running, endAt, phoneTime);
  const shift = { ...running.shift, ...changes };
  return measuredFigures(shift, measureShift(shift, track)).km;
}
