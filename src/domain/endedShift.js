import { measuredFigures, rivalListKm } from './shiftKm';
import { clockMinutesBetween } from './time';
import { shiftTime } from './tracking/shiftTime';
import { measureShift } from './trips/measurement';

/** Gives the track of a shift that is stopped at `phoneTime`, with `endAt` as its end. */
export function stoppedTrack(track, endAt, phoneTime) {
  // An end that is now by a changed clock cuts no travel off, although it is earlier in shift time.
  const isPhonesNow =
    track.correction !== 0 && Math.abs(clockMinutesBetween(endAt, phoneTime)) <= 2;
  return { ...track, stoppedAt: isPhonesNow ? endAt : shiftTime(track, phoneTime) };
}

/** Returns the `km` that Stop will save, and the `listKm` where a typed total differs from that. */
export function kmIfEndedAt({ shift, track }, endAt, phoneTime) {
  const measurement = measureShift({ ...shift, endAt }, stoppedTrack(track, endAt, phoneTime));
  const { km } = measuredFigures(shift, measurement);
  return { km, listKm: rivalListKm({ ...shift, km }, measurement) };
}
