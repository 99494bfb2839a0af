// The two writes that end a shift: its end, when the worker confirms, and then its completion.
// Each belongs inside a transaction, and does nothing where it has been made already.
import { stoppedTrack } from '../../domain/endedShift';
import { lastOf } from '../../domain/lists';
import { isRunning } from '../../domain/shiftTimes';
import { reasonToAskForEnd } from '../../domain/stopQuestion';
import { afterAnswer } from '../../domain/tracking/signOfLife';
import { readActive, saveRecord } from './activeTrack';
import { passedSince, withCurrentFixes } from './recording';

/** Returns the `{ shift, track }` as saved, with the reason to `askForEnd` where it has no end yet. */
export async function saveEnd(db, { shiftId, at, pickedEnd }) {
  const record = await readActive(db);
  if (record?.shift.id !== shiftId || !isRunning(record.shift)) return null;
  const { shift, track } = record;
  const askForEnd = pickedEnd === undefined && reasonToAskForEnd(shift, track, at);
  if (askForEnd) return { askForEnd, ...(await saveRecord(db, record)) };
  const endAt = pickedEnd ?? Math.max(at, shift.startAt + 1);
  const stopped = { ...record, track: stoppedTrack(track, endAt, Date.now()) };
  return saveRecord(db, stopped, { endAt, updatedAt: at });
}

export async function saveCompletion(db) {
  const record = await readActive(db);
  if (!record || isRunning(record.shift)) return null;
  const stoppedAt = record.track.stoppedAt ?? record.shift.endAt;
  const track = { ...record.track, stoppedAt, life: afterAnswer(record.track.life) };
  // Without a final fix, the last one delivered ends the last trip.
  const passed = passedSince(track.meter);
  const closed = withCurrentFixes({ ...record, track }, passed, lastOf(passed));
  return saveRecord(db, closed, { status: 'completed', updatedAt: Date.now() });
}
