import * as fc from 'fast-check';

import { endOffers } from '../../src/domain/endOffers';
import { MINUTE } from '../../src/domain/time';
import { newLife } from '../../src/domain/tracking/signOfLife';
import { measure, reading } from '../support/meter';
import { trace } from '../support/traces';

const days = fc.array(
  fc.record({
    wait: fc.constantFrom(70, 200, 900, 5400),
    travel: fc.constantFrom('drive', 'drive', 'walk', 'unseen'),
    metres: fc.integer({ min: 1200, max: 4000 }),
    heading: fc.nat(90),
  }),
  { minLength: 2, maxLength: 8 },
);

test('every end on offer was observed, and every observed departure is on offer', () => {
  const property = fc.property(
    fc.nat(),
    fc.constantFrom(1, 5, 15),
    days,
    (seed, every, outings) => {
      const day = trace({ seed, every });
      const startAt = day.now;
      const departures = [];
      day.stay(60);
      for (const { wait, travel, metres, heading } of outings) {
        day.stay(wait);
        if (travel === 'unseen') {
          day
            .stay(3600, { silent: true })
            .drive(metres, { heading, silent: true })
            .stay(3600, { silent: true });
        } else {
          departures.unshift(day.now);
          day[travel](metres, { heading });
        }
      }
      const offers = endOffers(
        { startAt, zone: 'UTC' },
        {
          measurement: reading(measure(day.stay(120).fixes)),
          life: newLife(startAt),
          activities: [],
          until: day.now,
        },
      );
      expect(offers).toHaveLength(departures.length);
      offers.forEach(({ at }, i) => expect(Math.abs(at - departures[i])).toBeLessThan(MINUTE));
    },
  );
  fc.assert(property, { seed: 21, numRuns: 100, endOnFailure: true });
});
