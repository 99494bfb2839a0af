// Every location comes in here. Deliveries wait until they are saved, and those that pile up
// meanwhile are saved together.
import { withDb } from '../../db/connection';
import { freeReserve } from '../../db/reserve';
import { lastOf, sum } from '../../domain/lists';
import { MINUTE } from '../../domain/time';
import { toFix } from '../../domain/tracking/dating';
import { signalAfter } from '../../domain/tracking/status';
import { coalesced, withRetries } from '../../utils/async';
import { memory } from './memory';
import { recordDeliveries } from './recording';
import { announceLogChanged, announceTrack, trackingStatus, updateStatus } from './status';

/** This many deliveries are a whole shift at one fix a second. */
const MOST_UNSAVED = 24 * 3600;

/** While saving fails, only this many deliveries are tried, so each try costs the same. */
const PROBE = 10;

/** An older fix is no sign of a signal now, and may be one of a backlog. */
const RECENT = MINUTE;

function report({ signs, now, delay, saved, pastChanged }, deliveries) {
  const count = sum(deliveries.map(({ fixes }) => fixes.length));
  const fresh = signs.filter(({ t }) => now - delay - t <= RECENT);
  updateStatus({
    ...(signs.length > 0 && { paused: false }),
    signal: signalAfter(trackingStatus().signal, { count, taken: signs.length, fresh }, Date.now()),
  });
  if (saved) announceTrack(saved);
  if (pastChanged) announceLogChanged();
}

/**
 * iOS hands a backlog over one event at a time, so this waits until no more come, and they are saved
 * together. It waits on a call to SQLite, because a timer may be frozen in the background.
 */
async function letBacklogArrive() {
  const isBehind = ({ fixes, at }) => at - lastOf(fixes).t > RECENT;
  for (let count = 0; memory.waiting.length > count && isBehind(lastOf(memory.waiting));) {
    count = memory.waiting.length;
    await withDb((db) => db.isInTransactionAsync());
  }
}

async function saveOldest(count) {
  const deliveries = memory.waiting.slice(0, count);
  const save = () => withDb((db) => recordDeliveries(db, deliveries));
  const outcome = await withRetries(save).catch(() => freeReserve('km').then(save));
  memory.waiting.splice(0, deliveries.length);
  if (outcome.signs.length > 0) memory.hasShownLife = true;
  memory.passed = outcome.active?.passed ?? [];
  report(outcome, deliveries);
  return outcome;
}

async function drain() {
  let outcome = null;
  try {
    if (!trackingStatus().saveFailed) await letBacklogArrive();
    while (memory.waiting.length > 0) {
      const isProbing = trackingStatus().saveFailed;
      outcome = await saveOldest(isProbing ? PROBE : Infinity);
      if (isProbing && (outcome.saved || memory.waiting.length === 0))
        updateStatus({ saveFailed: false });
    }
    return outcome;
  } catch (error) {
    memory.waiting.splice(0, memory.waiting.length - MOST_UNSAVED);
    updateStatus({ saveFailed: true });
    throw error;
  }
}

/** Resolves to what `recordDeliveries` last gave, or null. Rejects where fixes are still unsaved. */
export const saveWaitingFixes = coalesced(drain);

export function recordLocations(locations) {
  const at = Date.now();
  const fixes = locations.map((location) => toFix(location, at)).filter(({ t }) => isFinite(t));
  if (fixes.length > 0) memory.waiting.push({ fixes, at });
  return saveWaitingFixes();
}
