export const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** Rejects when the timer of `startTimer(expire)` runs out. That function returns its own stop. */
export function withTimer(promise, startTimer) {
  let stop;
  const expiry = new Promise((_, reject) => {
    stop = startTimer(() => reject(new Error('Timed out')));
  });
  return Promise.race([promise, expiry]).finally(stop);
}

/** Rejects after `ms`. The work itself goes on, since none of the phone's calls can be cancelled. */
export const withTimeout = (promise, ms) =>
  withTimer(promise, (expire) => {
    const timer = setTimeout(expire, ms);
    return () => clearTimeout(timer);
  });

/**
 * Unlike `Promise.all`, leaves nothing running when one fails: closing SQLite under a query
 * crashes.
 */
export const allFinished = (promises) =>
  Promise.allSettled(promises).then(() => Promise.all(promises));

/** Returns a function that runs jobs one at a time, in order, whether or not earlier ones fail. */
export function createQueue() {
  let last = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}

/** Runs `job` once for all the calls that were made before it could begin. */
export function coalesced(job) {
  const inTurn = createQueue();
  let next = null;
  return () =>
    (next ??= inTurn(() => {
      next = null;
      return job();
    }));
}

/** Calls made while `job` is under way share its result, so a double tap acts once. */
export function oneAtATime(job) {
  let underWay = null;
  return (...args) => (underWay ??= job(...args).finally(() => (underWay = null)));
}

/** Tries again with no wait, because Android may end this runtime at any moment. */
export const withRetries = (job) => job().catch(job).catch(job);
