// Runs the meter over delivered fixes. It reads first, and writes only where something changed.
import { inTransaction } from '../../db/connection';
import { listPoints, listPointsAround } from '../../db/points';
import { listLastStoppedShifts } from '../../db/shifts';
import { readTrack } from '../../db/tracks';
import { lastOf } from '../../domain/lists';
import { addFixes, addLatePoints, lastSeenAt, REMEMBERED, thinLate } from '../../domain/meter';
import { dated } from '../../domain/tracking/dating';
import { shiftTime } from '../../domain/tracking/shiftTime';
import {
  afterDeliveries,
  afterSigns,
  claimFixes,
  isWorthSaving,
} from '../../domain/tracking/track';
import { readActive, recordOf, saveRecord } from './activeTrack';
import { memory } from './memory';

const withMeter = (record, { meter, ...change }, earlierChanges = record.pointChanges) => ({
  ...record,
  track: { ...record.track, meter },
  pointChanges: [...earlierChanges, change],
});

/** Most late fixes add nothing, and their neighbours show that without a read of the whole shift. */
async function withLateFixes(db, record, late) {
  if (late.length === 0) return record;
  const { shift, track } = record;
  const span = { from: late[0].t, to: lastOf(late).t };
  const points = thinLate(await listPointsAround(db, shift.id, span, REMEMBERED), late);
  if (points.length === 0) return record;
  const stored = await listPoints(db, shift.id);
  return withMeter(record, addLatePoints(track.meter, stored, points, track.untracked), []);
}

export const passedSince = (meter) => memory.passed.filter(({ t }) => t > lastSeenAt(meter));

export function withCurrentFixes(record, current, finalFix) {
  const { meter, untracked } = record.track;
  const { passed, ...added } = addFixes(meter, current, untracked, finalFix);
  return { ...(added.meter === meter ? record : withMeter(record, added)), passed };
}

const withClaim = async (db, record, { late, current, finalFix }) =>
  withCurrentFixes(await withLateFixes(db, record, late), current, finalFix);

/** Resolves to that fix's undated time, which only fixes that seem older than this shift need. */
async function lastFixOfEarlierShifts(db, { shift, track }, deliveries) {
  const seemsEarlier = (fix) => dated(track.dating, fix).t < shift.createdAt;
  const [last] = lastOf(deliveries).fixes.some(seemsEarlier) ? await listLastStoppedShifts(db) : [];
  if (!last) return -Infinity;
  const { meter, dating } = (await readTrack(db, last)).track;
  return lastSeenAt(meter) - dating.offset;
}

async function measureActive(db, record, deliveries) {
  const seenBefore = await lastFixOfEarlierShifts(db, record, deliveries);
  const { track, fixes, now, delay } = afterDeliveries(
    record.shift,
    record.track,
    deliveries,
    seenBefore,
  );
  const claim = claimFixes(record.shift, track, fixes, now, passedSince(track.meter));
  const signed = { ...record, track: afterSigns(track, claim.signs, now, !memory.hasShownLife) };
  return { ...claim, now, delay, active: await withClaim(db, signed, claim) };
}

/** A still phone's fixes change nothing, and memory shows that. A write always follows a read. */
async function measureByMemoryOrLog(db, deliveries) {
  const recalled =
    memory.lastRead && (await measureActive(db, recordOf(memory.lastRead), deliveries));
  if (recalled && !isWorthSaving(recalled.active)) return recalled;
  const record = await readActive(db);
  if (record) return measureActive(db, record, deliveries);
  return { active: null, signs: [], earlier: deliveries.flatMap(({ fixes }) => fixes) };
}

/** Android can deliver a batch after Stop, even during the next shift. */
async function measureStopped(db, fixes, now) {
  const records = [];
  for (const shift of fixes.length > 0 ? await listLastStoppedShifts(db) : []) {
    const { track, rebuilt } = await readTrack(db, shift);
    // A shift that an older meter measured keeps its kilometres.
    if (rebuilt) continue;
    const claim = claimFixes(shift, track, fixes, shiftTime(track, now));
    const record = await withClaim(db, { shift, track, pointChanges: [] }, claim);
    if (record.pointChanges.length > 0) records.push(record);
  }
  return records;
}

/**
 * Gives each fix to the shift that its time falls in. Returns the `active` record, the `signs` that
 * were its own, the shift time `now`, their steady `delay`, what was `saved` for it, and whether a
 * past shift changed.
 */
export async function recordDeliveries(db, deliveries) {
  const { active, signs, earlier, now, delay } = await measureByMemoryOrLog(db, deliveries);
  const isDue = active && isWorthSaving(active);
  const past = await measureStopped(db, earlier, lastOf(deliveries).at);

  let saved = null;
  if (isDue || past.length > 0) {
    await inTransaction(db, async () => {
      for (const record of past) await saveRecord(db, record);
      if (isDue) saved = await saveRecord(db, active);
    });
  }
  return { active, signs, now, delay, saved, pastChanged: past.length > 0 };
}
