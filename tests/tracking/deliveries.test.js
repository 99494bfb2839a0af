// However the phone hands its fixes over, each shift gets the same kilometres.
import * as fc from 'fast-check';

import { byTime } from '../../src/domain/lists';
import { MINUTE, SECOND } from '../../src/domain/time';
import { MONDAY_9AM } from '../support/device';
import { trace } from '../support/traces';
import {
  createScreenlessPhone,
  expectKm,
  inBatchesOf,
  journey,
  latestShift,
  withShift,
} from './helpers';

const winding = (km) => (route) =>
  route.repeat(2 * km, (street, turn) => street.drive(500, { heading: (turn % 4) * 50 }));

test.each([2, 5, 10])(
  'jobs held for %d minutes at a time, and run one by one, lose nothing',
  (minutes) =>
    withShift(
      async (phone) => {
        await phone.background();
        for (const burst of inBatchesOf(12 * minutes, journey().next(winding(40)))) {
          phone.holdJobs();
          await phone.travel(burst);
          await phone.pass(20 * SECOND);
          await phone.runHeldJobs();
        }
        await phone.foreground();
        await phone.stop();
        expectKm(latestShift(phone), 40, 0.01);
      },
      { os: 'android' },
    ),
);

const between = (min, max) => fc.integer({ min, max });

/** Each gives the time at which a batch that was ready `at` some time is delivered. */
const HOLDS = {
  none: (at) => at,
  inBursts: (at, span) => Math.ceil(at / span) * span + 20 * SECOND,
  steadily: (at, span) => at + span,
  everyOther: (at, span, nth) => at + (nth % 2) * span,
};

const spells = fc.array(
  fc.record({
    hold: fc.constantFrom(...Object.keys(HOLDS)),
    seconds: between(20, 600),
    batchSize: between(1, 8),
    repeatedAfter: fc.option(between(0, 300), { freq: 2 }),
  }),
  { minLength: 4, maxLength: 4 },
);

/** Cuts the fixes into as many spells as there are, and delivers each in its own way. */
function deliveriesOf(fixes, ways) {
  return inBatchesOf(Math.ceil(fixes.length / ways.length), fixes).flatMap((some, spell) => {
    const { hold, seconds, batchSize, repeatedAfter } = ways[spell];
    return inBatchesOf(batchSize, some).flatMap((batch, nth) => {
      const t = HOLDS[hold](batch.at(-1).t, seconds * SECOND, nth);
      const times = repeatedAfter === null ? [t] : [t, t + repeatedAfter * SECOND];
      return times.map((time) => ({ t: time, play: (phone) => phone.deliver(batch) }));
    });
  });
}

/** Two shifts, a minute apart. */
async function kmOfShifts(seed, ways) {
  const events = [MONDAY_9AM, MONDAY_9AM + 19 * MINUTE].flatMap((startAt) => {
    const { fixes } = winding(6)(winding(6)(trace({ seed, startAt })).stay(360));
    const stop = (phone) => Object.assign(phone.gps, { here: fixes.at(-1) }) && phone.stop();
    return [
      { t: startAt, play: (phone) => phone.start() },
      ...deliveriesOf(fixes, ways),
      { t: fixes.at(-1).t, play: stop },
    ];
  });
  const phone = createScreenlessPhone({ os: 'android' });
  try {
    await phone.launch();
    for (const { t, play } of events.sort(byTime)) {
      phone.skipTo(t);
      await play(phone);
    }
    return phone.shifts();
  } finally {
    phone.dispose();
  }
}

test(
  'holding, splitting or repeating deliveries changes no shift’s km by more than 1%',
  () =>
    fc.assert(
      fc.asyncProperty(fc.nat(), fc.noBias(spells), async (seed, ways) => {
        const prompt = await kmOfShifts(seed, [
          { hold: 'none', batchSize: 20, repeatedAfter: null },
        ]);
        const shifts = await kmOfShifts(seed, ways);
        expect(shifts).toMatchObject(prompt.map(({ endAt }) => ({ status: 'completed', endAt })));
        shifts.forEach((shift, i) => expectKm(shift, prompt[i].gpsKm, 0.01));
      }),
      { seed: 18, numRuns: Number(process.env.FAULT_SHIFTS ?? 40) / 2, endOnFailure: true },
    ),
  600_000,
);
