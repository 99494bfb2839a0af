import { isUsableFix, metresBetween } from '../../src/domain/meter';
import { deliver, expectNear, measure, reading } from '../support/meter';
import { EAST, NORTH, SOUTH, trace } from '../support/traces';

const INDOORS = { accuracy: 20 };
const SILENT = { silent: true };
const HOUR = 3600;

const expectTrueLength = (drawn, share) =>
  expectNear(measure(drawn.fixes).metres, drawn.metres, share);

describe('a fix', () => {
  const good = { t: 0, lat: -37.8, lon: 145, accuracy: 50 };

  test('is usable up to 50 m accuracy, also on the equator', () => {
    expect(isUsableFix(good)).toBe(true);
    expect(isUsableFix({ ...good, lat: 0 })).toBe(true);
  });

  test.each([
    ...[50.1, 0, -1, null, undefined, NaN, Infinity].map((accuracy) => ({ accuracy })),
    { lat: 0, lon: 0 },
    { lat: null },
    { lat: 91 },
    { lon: NaN },
    { lon: -181 },
  ])('is unusable with %p', (fields) => {
    expect(isUsableFix({ ...good, ...fields })).toBe(false);
  });

  test('is 111.195 km from one a degree along the equator, also across the antimeridian', () => {
    expect(metresBetween({ lat: 0, lon: 10 }, { lat: 0, lon: 11 })).toBeCloseTo(111195, 0);
    expect(metresBetween({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111195, 0);
  });
});

const gapsIn = ({ fixes }) => measure(fixes).trips.filter((trip) => trip.straightMetres > 0);

describe('faults reported by users of other trackers', () => {
  test('a phone on a desk for 12 hours goes nowhere', () => {
    expectTrueLength(trace().stay(12 * HOUR, { accuracy: 30 }));
  });

  test('bouncing to a nearby village adds nothing to a 3 km day', () => {
    const bounce = (day) => day.stay(900, INDOORS).misreport({ east: 4000, count: 4 });
    expectTrueLength(trace().drive(3000).repeat(25, bounce).stay(60, INDOORS));
  });

  test('a far-off first fix adds nothing to a walk', () => {
    expectTrueLength(trace().misreport({ north: -2500 }).walk(1000), 0.04);
  });

  test('a 0,0 fix during a stop changes nothing', () => {
    const { fixes } = trace().drive(1000).stay(120).fix({ lat: 0, lon: 0 }).stay(120).drive(1000);
    expect(measure(fixes).points).toEqual(measure(fixes.filter((fix) => fix.lat !== 0)).points);
  });

  test('a stray fix mid-drive is left out', () => {
    expectTrueLength(trace().drive(4000).misreport({ east: 4000 }).drive(4000));
  });

  test.each(['old', 'new'])('a cached fix with its %s time causes no backtrack', (age) => {
    const walk = trace().walk(875);
    const cached = { ...walk.fixes[0], accuracy: 12 };
    walk.fix({ ...cached, t: age === 'old' ? cached.t + 1 : walk.now + 1000 });
    expectTrueLength(walk.walk(500), 0.04);
  });

  test('a tunnel is bridged by a straight line', () => {
    expectTrueLength(trace().drive(2000).drive(3000, SILENT).drive(2000));
  });

  test('a five-minute dropout is bridged and reported as a gap', () => {
    const drive = trace().drive(2000).drive(5000, SILENT).drive(2000);
    expectTrueLength(drive);
    expect(gapsIn(drive)).toMatchObject([{ straightMetres: expect.closeTo(5083, -2) }]);
  });

  test('the stretch just before Stop counts, though its fixes were thinned', () => {
    const { fixes } = trace({ every: 1, noise: 0 }).drive(1050, { heading: NORTH });
    expect(reading(deliver([fixes])).metres).toBeCloseTo(1000, 0);
    expect(measure(fixes).metres).toBeCloseTo(1050, 0);
  });
});

describe('real travel counts', () => {
  test.each([
    ['a 200 m hop just before Stop', 0.08, (t) => t.stay(600).drive(200, { kmh: 30 })],
    ['a train at 160 km/h', 0.01, (t) => t.stay(120).drive(30000, { kmh: 160 }).stay(120)],
    ['a walk at 1 km/h', 0.1, (t) => t.walk(800, { kmh: 1 })],
    ['a slow walk in poor signal', 0.12, (t) => t.walk(1500, { kmh: 2.5, accuracy: 25 })],
    ['a walk with a fix every 2 minutes', 0.03, (t) => t.walk(1500, { every: 120 })],
    [
      'a traffic jam',
      0.04,
      (t) => t.repeat(30, () => t.drive(40, { kmh: 10, heading: NORTH }).stay(45)),
    ],
    ['a trip seen only by the final fix', 0.01, (t) => t.stay(60).drive(3000, SILENT).fix()],
    [
      'a return drive with a fix every 2 minutes',
      0.01,
      (t) =>
        t.drive(8000, { every: 120, heading: NORTH }).drive(8000, { every: 120, heading: SOUTH }),
    ],
    [
      'U-turns between stored fixes',
      0.03,
      (t) => t.repeat(6, (_, i) => t.drive(510, { kmh: 40, every: 1, heading: i * 180 })),
    ],
    [
      'a stretch of unusable accuracy',
      0.01,
      (t) =>
        t.drive(2000).drive(2000, { accuracy: 120, heading: EAST }).drive(2000, { heading: EAST }),
    ],
    [
      'short hops between visits',
      0.07,
      (t) => t.repeat(10, (_, i) => t.stay(900, INDOORS).drive(400, { kmh: 30, heading: i * 100 })),
    ],
  ])('%s', (_, share, draw) => {
    expectTrueLength(draw(trace()), share);
  });

  test('a drive across the antimeridian', () => {
    expectTrueLength(trace({ origin: { lat: -16.8, lon: 179.99 } }).drive(3000, { heading: EAST }));
  });

  test.each([
    { kmh: 5, every: 1 },
    { kmh: 5, every: 5 },
    { kmh: 30, every: 1 },
    { kmh: 30, every: 5 },
    { kmh: 50, every: 5 },
  ])('live distance rises within 150 m of setting off at %p', (options) => {
    const { fixes } = trace()
      .stay(600)
      .drive(140, { ...options, heading: NORTH });
    expect(reading(deliver([fixes])).metres).toBeGreaterThan(0);
  });
});

describe('false positions add nothing', () => {
  const far = { east: 900 };

  test.each([
    [
      'eight bad first fixes',
      (t) =>
        t
          .misreport({ ...far, count: 8 })
          .stay(60)
          .drive(3000),
    ],
    ['a first fix 150 m off', (t) => t.misreport({ east: 150 }).stay(60).drive(3000)],
    [
      'bad fixes after a good first',
      (t) =>
        t
          .fix()
          .misreport({ ...far, count: 4 })
          .stay(60),
    ],
    ['a spike before setting off', (t) => t.stay(300).misreport({ east: 200 }).drive(3000)],
    ['a spike as the final fix', (t) => t.drive(3000).stay(300).misreport({ east: 200 })],
    ['a spike after a silence', (t) => t.stay(60).stay(900, SILENT).misreport(far).stay(60)],
    ['a spike after a tunnel', (t) => t.drive(2000).drive(1500, SILENT).misreport(far).drive(900)],
    [
      'a cluster among sparse fixes',
      (t) =>
        t
          .stay(600, { every: 30 })
          .misreport({ east: 400, count: 5, every: 30 })
          .stay(600, { every: 30 }),
    ],
    [
      'a cluster mid-drive',
      (t) =>
        t
          .drive(2000)
          .misreport({ ...far, count: 5 })
          .drive(2000),
    ],
    [
      'a cluster after a silence',
      (t) =>
        t
          .drive(3000)
          .stay(900, SILENT)
          .misreport({ ...far, count: 5, every: 30 })
          .stay(60),
    ],
  ])('%s', (_, draw) => {
    expectTrueLength(draw(trace()));
  });

  test('a shift with no fixes, or one, measures nothing', () => {
    expect(measure([])).toMatchObject({ measured: false, metres: 0, trips: [] });
    expectTrueLength(trace().fix());
  });
});

describe('distance between corrected times', () => {
  const metresWithin = (day, startAt, endAt) =>
    reading(measure(day.fixes), { startAt: Math.max(0, startAt), endAt: Math.min(endAt, day.now) })
      .metres;

  test('leaves out the drive home after a forgotten Stop', () => {
    const day = trace().drive(5000).stay(HOUR, INDOORS);
    const endAt = day.now;
    day.stay(120, INDOORS).drive(12000).stay(HOUR, INDOORS);
    expectNear(metresWithin(day, -Infinity, endAt), 5000);
    expectNear(metresWithin(day, endAt, Infinity), 12000);
  });

  test.each([{}, SILENT])('keeps a trip that began just after a later start (%p)', (signal) => {
    const day = trace()
      .drive(2000)
      .stay(3 * HOUR);
    const startAt = day.now;
    day.stay(10).drive(8000, signal).stay(600);
    expectNear(metresWithin(day, startAt, Infinity), 8000);
  });

  test('counts part of a tunnel that the end time cuts', () => {
    const day = trace().drive(2000).drive(1500, SILENT);
    const endAt = day.now;
    day.drive(1500, SILENT).drive(2000);
    expectNear(metresWithin(day, -Infinity, endAt), 3500);
  });

  test('leaves out a trip made at an unknown time in a long silence past the end', () => {
    const day = trace().drive(2000).stay(60).stay(HOUR, SILENT);
    const endAt = day.now;
    day.drive(9000, SILENT).stay(HOUR, SILENT).fix();
    expectNear(metresWithin(day, -Infinity, endAt), 2000);
  });

  test('leaves out a silent trip that came after rough fixes had shown the phone staying', () => {
    const day = trace()
      .drive(2000)
      .stay(3 * HOUR, { every: 60, accuracy: 80 });
    const endAt = day.now;
    day.drive(10_000, SILENT).stay(120);
    expectNear(metresWithin(day, -Infinity, endAt), 2000);
  });

  test('never spreads a silent trip over its silence: it counts whole, or is unconfirmed', () => {
    const day = trace()
      .drive(8000)
      .stay(3 * HOUR, SILENT);
    const endAt = day.now;
    day
      .drive(2500, { ...SILENT, kmh: 50 })
      .fix()
      .drive(2000);
    expectNear(reading(measure(day.fixes), { endAt }).metres, 10_500, 0.01);
    const { metres, trips } = reading(measure(day.fixes), { endAt: endAt - 2000 * HOUR });
    expectNear(metres, 8000, 0.01);
    expect(trips.at(-1)).toMatchObject({ mode: 'unconfirmed', reason: 'undated', isOn: false });
  });
});

describe('gaps', () => {
  test.each([
    ['sitting still in silence', (t) => t.drive(1000).stay(HOUR, SILENT).stay(60)],
    ['a spike after a silence', (t) => t.stay(60).stay(900, SILENT).misreport({ east: 900 }).fix()],
    ['a fix every 30 s on a highway', (t) => t.drive(20000, { kmh: 110, every: 30 })],
    ['a visit between drives', (t) => t.drive(1000).stay(HOUR, INDOORS).drive(1000)],
  ])('%s is no gap', (_, draw) => {
    expect(gapsIn(draw(trace()))).toEqual([]);
  });

  test('a trip seen only at three places is all straight lines', () => {
    const day = trace().stay(HOUR).drive(3000, SILENT).fix().drive(3000, SILENT).fix().stay(600);
    expect(gapsIn(day)).toMatchObject([{ straightMetres: expect.closeTo(6000, -2) }]);
  });
});
