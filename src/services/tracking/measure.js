import { getActiveShift, listShiftsNear, updateShift } from '../../db/shifts';
import { getTrack, listPoints, replacePoints, savePoints, saveTrack } from '../../db/tracks';
import { addFixes, hasLateFix, remeasure, settleMeter } from '../../domain/meter';
import { fixesOf, gpsKmBetween, withGpsKm } from '../../domain/shiftDistance';
import { afterAnswer, afterFix } from '../../domain/signOfLife';

// Runs the meter against the stored shift. Every function here belongs inside one transaction.

async function saveGpsKm(db, shift, gpsKm) {
  if (gpsKm === shift.gpsKm) return shift;
  const measured = withGpsKm(shift, gpsKm);
  await updateShift(db, shift.id, { gpsKm, km: measured.km });
  return measured;
}

const recountGpsKm = async (db, shift) =>
  saveGpsKm(db, shift, gpsKmBetween(await listPoints(db, shift.id), shift));

async function appendFixes(db, shift, track, fixes) {
  const { meter, points } = addFixes(track.meter, fixes);
  await savePoints(db, shift.id, points);
  await saveTrack(db, shift.id, { ...track, meter });
  return saveGpsKm(db, shift, shift.gpsKm + (meter.metres - track.meter.metres) / 1000);
}

async function mergeFixes(db, shift, track, fixes) {
  const { meter, points } = remeasure(track.meter, await listPoints(db, shift.id), fixes);
  await replacePoints(db, shift.id, points);
  return meter;
}

async function settle(db, shift, track) {
  const { meter, points } = settleMeter(track.meter);
  await savePoints(db, shift.id, points);
  await saveTrack(db, shift.id, { ...track, meter });
  return recountGpsKm(db, shift);
}

async function measureActive(db, shift, batch, now) {
  const stored = await getTrack(db, shift);
  const kept = fixesOf(shift, stored, batch, now);
  if (kept.length === 0) return { shift, kept };
  const life = kept.reduce((soFar, { t }) => afterFix(soFar, t, now), stored.life);
  const track = { ...stored, life };
  if (!hasLateFix(track.meter, kept)) {
    return { shift: await appendFixes(db, shift, track, kept), kept, life };
  }
  await saveTrack(db, shift.id, { ...track, meter: await mergeFixes(db, shift, track, kept) });
  return { shift: await recountGpsKm(db, shift), kept, life };
}

/** Android can deliver a batch after Stop, even during the next shift. */
async function measureCompleted(db, batch, now) {
  if (batch.length === 0) return false;
  let changed = false;
  const span = { from: batch[0].t, to: batch[batch.length - 1].t };
  for (const shift of await listShiftsNear(db, span)) {
    const track = await getTrack(db, shift);
    const kept = track.stoppedAt === null ? [] : fixesOf(shift, track, batch, now);
    if (kept.length === 0) continue;
    await settle(db, shift, { ...track, meter: await mergeFixes(db, shift, track, kept) });
    changed = true;
  }
  return changed;
}

/** Gives each fix to the shift that its time falls in. `kept` are the active shift's. */
export async function measureFixes(db, fixes, now) {
  const batch = fixes.filter(({ t }) => Number.isFinite(t)).sort((a, b) => a.t - b.t);
  const active = await getActiveShift(db);
  const earlier = batch.filter(({ t }) => !active || t < active.createdAt);
  return {
    pastChanged: await measureCompleted(db, earlier, now),
    ...(active ? await measureActive(db, active, batch, now) : { shift: null, kept: [] }),
  };
}

/** Completes the active shift if Stop has saved its end, and returns it. */
export async function completeStoppedShift(db, now) {
  const shift = await getActiveShift(db);
  if (!shift || shift.endAt === null) return null;
  const track = await getTrack(db, shift);
  await updateShift(db, shift.id, { status: 'completed', updatedAt: now });
  return settle(db, shift, { ...track, stoppedAt: shift.endAt, life: afterAnswer(track.life) });
}
