// All that tracking holds outside SQLite. The phone can end the app at any moment, and this with
// it.
import { FRESH_STATUS, updateStatus } from './status';

const ofOneShift = () => ({
  /**
   * The last few seconds' fixes that the meter passed over. A turn, or the end, may be among them.
   */
  passed: [],
  /** The shift time at the last reading of the phone's uptime. */
  timeReading: null,
  /** A confirmed Stop, `{ shiftId, at, pickedEnd }`, that could not be saved. */
  unsavedStop: null,
  awaitsFinalFix: false,
  /** The active `{ shift, track }` as last read, until either is written. It only spares reads. */
  lastRead: null,
});

export const memory = {
  ...ofOneShift(),
  /** Deliveries that are not saved yet. They may be a stopped shift's. */
  waiting: [],
  /** The GPS `mode` that was last started, and when it was last `heardAt`. */
  started: null,
  /** False only once the log has been seen to have no active shift. */
  mayHaveShift: true,
  /** False until this runtime first notes a sign of life. The time before that was an absence. */
  hasShownLife: false,
  hasRecalledStop: false,
};

export function forgetShift() {
  Object.assign(memory, ofOneShift());
  updateStatus(FRESH_STATUS);
}

/** For a log that has been erased or replaced. */
export function forgetLog() {
  forgetShift();
  memory.waiting = [];
}
