// Plays shifts with kills and failed statements at random places. `npm run test:faults` is the
// full run, and FAULT_SEED=n replays one phone.
import * as fc from 'fast-check';

import { createScreenlessPhone, journey, kmOverAcceptedPoints, PLATFORMS } from './helpers';

const SHIFTS_PER_PHONE = 10;
const PHONES = Number(process.env.FAULT_SHIFTS ?? 40) / SHIFTS_PER_PHONE;
const SEEDS = process.env.FAULT_SEED
  ? [Number(process.env.FAULT_SEED)]
  : Array.from({ length: PHONES }, (_, index) => index + 1);

const ANY_STATEMENT = /./;

const faultWithin = (statements) =>
  fc.record({
    kind: fc.constantFrom('none', 'kill', 'kill', 'killAfter', 'fail', 'fail', 'diskFull'),
    skip: fc.noBias(fc.nat(statements)),
    times: fc.integer({ min: 1, max: 6 }),
  });

const plans = fc.record({
  access: fc.constantFrom('always', 'always', 'always', 'foreground'),
  start: faultWithin(1),
  legs: fc.array(
    fc.record({
      fault: faultWithin(30),
      metres: fc.integer({ min: 400, max: 900 }),
      heading: fc.nat(120),
      pocketed: fc.boolean(),
    }),
    { minLength: 1, maxLength: 3 },
  ),
  stop: faultWithin(22),
  relaunch: faultWithin(10),
  finalFixHangs: fc.boolean(),
});

const tally = { shifts: 0, kills: 0, refused: 0 };

function arm({ database }, { kind, skip, times }) {
  if (kind === 'fail') database.failAt(ANY_STATEMENT, { skip, times });
  if (kind === 'diskFull') database.failWrites();
  if (kind.startsWith('kill')) database.killAt(ANY_STATEMENT, { skip, after: kind !== 'kill' });
}

async function playShift(phone, route, plan) {
  const earlier = phone.shifts();
  const current = () => phone.shifts()[earlier.length];
  let committedKm = 0;

  function expectIntact() {
    const shifts = phone.shifts();
    expect(shifts.slice(0, earlier.length)).toEqual(earlier);
    expect(shifts.length).toBeLessThanOrEqual(earlier.length + 1);
    const shift = current();
    if (!shift) return;
    expect(shift.gpsKm).toBeCloseTo(kmOverAcceptedPoints(phone, shift), 9);
    expect(shift.gpsKm).toBeGreaterThanOrEqual(committedKm - 1e-9);
    committedKm = shift.gpsKm;
  }

  /** Runs a step under a fault. Afterwards the app is on screen, relaunched if it was killed. */
  async function under(fault, step) {
    const killsBefore = phone.database.kills;
    arm(phone, fault);
    const outcome = await step();
    const killed = phone.database.kills > killsBefore;
    if (killed) {
      expectIntact();
      phone.database.clearFaults();
      arm(phone, plan.relaunch);
      await phone.launch();
    }
    phone.database.clearFaults();
    await (killed ? phone.launch() : phone.foreground());

    if (outcome === 'failed') tally.refused += 1;
    expectIntact();
    expect(phone.gps.isOn()).toBe(current()?.status === 'active');
    return outcome;
  }

  phone.setAccess(plan.access);
  const startAt = Date.now();
  const started = await under(plan.start, phone.start);
  if (started !== 'unanswered') expect(Boolean(current())).toBe(started === 'saved');
  if (!current()) await phone.start();
  expect(current()).toMatchObject({ status: 'active', startAt, gpsKm: 0 });

  const kmBefore = route.km();
  for (const { fault, metres, heading, pocketed } of plan.legs) {
    await under(fault, async () => {
      if (pocketed) await phone.background();
      await phone.travel(
        route.next((leg) => leg.drive(metres, { heading })),
        {
          // Where even the rollback failed, the half-written batch is still in view.
          afterBatch: () => phone.database.isInTransaction() || expectIntact(),
        },
      );
    });
  }

  phone.gps.hangs[plan.finalFixHangs ? 'add' : 'delete']('getCurrentPositionAsync');
  const confirmedAt = Date.now();
  const stopped = await under(plan.stop, phone.stop);
  if (stopped === 'saved' || current().endAt !== null) {
    expect(current()).toMatchObject({ status: 'completed', endAt: confirmedAt });
  } else {
    expect(await phone.stop()).toBe('saved');
  }

  expectIntact();
  expect(current()).toMatchObject({ status: 'completed', startAt });
  expect(current().gpsKm).toBeLessThanOrEqual((route.km() - kmBefore) * 1.03);
  expect(phone.gps.isOn()).toBe(false);
  tally.shifts += 1;
}

test.each(SEEDS)('phone %d loses no shift and no committed kilometre', async (seed) => {
  const phone = createScreenlessPhone({ os: PLATFORMS[seed % 2] });
  try {
    await phone.launch();
    const route = journey({ seed });
    for (const plan of fc.sample(fc.noBias(plans), { seed, numRuns: SHIFTS_PER_PHONE })) {
      await playShift(phone, route, plan);
      await phone.pass(60_000);
    }
    expect(phone.shifts()).toHaveLength(SHIFTS_PER_PHONE);
    expect(phone.database.query('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    tally.kills += phone.database.kills;
  } finally {
    phone.dispose();
  }
});

afterAll(() => {
  if (process.env.FAULT_SHIFTS) console.log(tally);
});
