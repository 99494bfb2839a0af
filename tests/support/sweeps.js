// A sweep tries a fault at every place where it could strike. `npm test` tries a seeded sample of
// the places, and with FULL_SWEEPS=1, as in `.ci/run`, it tries them all.
import * as fc from 'fast-check';

const STRIDES = process.env.FULL_SWEEPS
  ? [1]
  : fc.sample(fc.noBias(fc.integer({ min: 1, max: 7 })), { seed: 1, numRuns: 100 });

/** The place to try after this one. A sample takes about one place in four. */
export const nextPlace = (place) => place + STRIDES[place % STRIDES.length];

/** Those of `places` to try. The first is always among them. */
export function* sweep(places) {
  for (let place = 0; place < places.length; place = nextPlace(place)) yield places[place];
}
