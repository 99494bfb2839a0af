// The two writes that end a shift: its end, when the worker confirms, and then its completion.
import { withTransaction } from '../../db/connection';
import { lastSeenAt } from '../../domain/meter';
import { isRunning } from '../../domain/shiftTimes';
import { reasonToAskForEnd } from '../../domain/stopQuestion';
import { shiftTime } from '../../domain/tracking/shiftTime';
import { afterAnswer } from '../../domain/tracking/signOfLife';
import { withRetries } from '../../utils/async';
import { logEvent } from '../diagnostics';
import { readActive, saveRecord } from './activeTrack';
import { lastUsableFix, saveWaitingFixes } from './inbox';
import { withCurrentFixes } from './recording';
import { announceLogChanged, announceTrack, updateStatus } from './status';

/** A Stop that is confirmed and not yet saved: `{ shiftId, at, pickedEnd }`. Retries keep it. */
let owed = null;

export function oweStop(stop) {
  if (owed?.shiftId !== stop.shiftId) owed = stop;
}

async function saveEnd(db, { shiftId, at, pickedEnd }) {
  const record = await readActive(db);
  if (record?.shift.id !== shiftId || !isRunning(record.shift)) return {};
  const { shift, track } = record;
  const askForEnd = pickedEnd === undefined && reasonToAskForEnd(shift, track, at);
  if (askForEnd) return { askForEnd, live: await saveRecord(db, record) };
  const endAt = pickedEnd ?? Math.max(at, shift.startAt + 1);
  const stopped = { ...track, stoppedAt: shiftTime(track, Date.now()) };
  return { live: await saveRecord(db, { ...record, track: stopped }, { endAt, updatedAt: at }) };
}

/** Resolves to `{ live, askForEnd }`: the shift as saved, and the reason where it has no end yet. */
export async function saveOwedStop() {
  const stop = owed;
  if (!stop) return {};
  try {
    const outcome = await withTransaction((db) => saveEnd(db, stop));
    owed = null;
    updateStatus({ unsavedEnd: null });
    if (outcome.live) announceTrack(outcome.live);
    return outcome;
  } catch (error) {
    updateStatus({ unsavedEnd: stop.pickedEnd ?? stop.at });
    throw error;
  }
}

async function complete(db) {
  const record = await readActive(db);
  if (!record || isRunning(record.shift)) return null;
  const { shift } = record;
  const stoppedAt = record.track.stoppedAt ?? shift.endAt;
  const track = { ...record.track, stoppedAt, life: afterAnswer(record.track.life) };
  // Without a final fix, the last one delivered ends the last stretch.
  const last = lastUsableFix();
  const isUnsaved = last?.t > lastSeenAt(track.meter);
  const closed = withCurrentFixes({ ...record, track }, isUnsaved ? [last] : [], last);
  return saveRecord(db, closed, { status: 'completed', updatedAt: Date.now() });
}

/** Completes the active shift, whose end is saved, after any fixes that wait to be written. */
export async function completeShift({ endAt }) {
  try {
    await saveWaitingFixes();
    const done = await withRetries(() => withTransaction(complete));
    if (done) logEvent('shift_stopped', { measured: done.shift.gpsKm > 0 });
    updateStatus({ unsavedEnd: null });
    announceLogChanged();
  } catch {
    updateStatus({ unsavedEnd: endAt });
  }
}
