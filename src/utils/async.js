export const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** Rejects after `ms`. The work itself goes on, since none of the phone's calls can be cancelled. */
export function withTimeout(promise, ms) {
  let timer;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Error('Timed out')), ms);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

/** Returns a function that runs jobs one at a time, in order, whether or not earlier ones fail. */
export function createQueue() {
  let last = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}

/** Calls made while `job` is under way share its result, so a double tap acts once. */
export function oneAtATime(job) {
  let underWay = null;
  return (...args) => (underWay ??= job(...args).finally(() => (underWay = null)));
}

/** Tries `job` up to `attempts` times, with no wait between them. */
export const withRetries = (attempts, job) =>
  attempts === 1 ? job() : job().catch(() => withRetries(attempts - 1, job));
