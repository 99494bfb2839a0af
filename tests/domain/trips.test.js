import { measure } from '../support/meter';
import { EAST, NORTH, SOUTH, trace } from '../support/traces';

const STAY = 600;

test.each([
  ['a stay ends a trip', ['vehicle', 'vehicle'], (t) => t.drive(3000).stay(STAY).drive(3000)],
  [
    'red lights do not',
    ['vehicle'],
    (t) => t.repeat(6, () => t.drive(800, { kmh: 48, heading: NORTH }).stay(100)),
  ],
  [
    'a traffic jam is part of the drive',
    ['vehicle'],
    (t) =>
      t
        .drive(2000)
        .repeat(25, () => t.drive(40, { kmh: 8, heading: NORTH }).stay(50))
        .drive(2000),
  ],
  [
    'so is parking',
    ['vehicle'],
    (t) => t.drive(120, { kmh: 7 }).drive(3000).drive(150, { kmh: 7 }),
  ],
  ['a walk is on foot', ['foot'], (t) => t.walk(1500)],
  [
    'a walk straight from the car is its own trip',
    ['vehicle', 'foot'],
    (t) => t.drive(3000).walk(800),
  ],
  [
    'a walk back to the car is not traffic',
    ['vehicle', 'foot', 'vehicle'],
    (t) => t.drive(3000).walk(500).walk(500, { heading: SOUTH }).drive(3000),
  ],
  [
    'slow going that leads on to another drive is, at any pace',
    ['vehicle'],
    (t) => t.drive(3000).walk(900, { heading: EAST }).drive(9000),
  ],
  [
    'unless it ends in a stay',
    ['vehicle', 'foot', 'vehicle'],
    (t) => t.drive(3000).walk(900, { heading: EAST }).stay(STAY).drive(9000),
  ],
  [
    'a silent trip is a vehicle’s',
    ['vehicle'],
    (t) => t.stay(60).drive(3000, { silent: true }).stay(7200, { silent: true }).stay(60),
  ],
])('%s', (_, modes, draw) => {
  for (const every of [1, 5, 30]) {
    const { trips } = measure(draw(trace({ every }).stay(60)).stay(STAY).fixes);
    expect(trips.map(({ mode }) => mode)).toEqual(modes);
  }
});

test('a trip has the times of its travel, not of the stays around it', () => {
  const day = trace().stay(3600);
  const from = day.now;
  const to = day.drive(9000).now;
  const [trip] = measure(day.stay(3600).fixes).trips;
  expect(Math.abs(trip.from - from)).toBeLessThan(60_000);
  expect(Math.abs(trip.to - to)).toBeLessThan(60_000);
});

const [north, east, west] = [NORTH, EAST, 270].map((heading) => ({ heading }));
const hops = (t, count, metres, wait) =>
  t.repeat(count, () => t.drive(metres, { ...north, kmh: 22 }).stay(wait));

test.each([
  ['a red light at every block is a drive', ['vehicle'], (t) => hops(t, 12, 170, 70)],
  [
    'so is a jam at a walker’s mean pace',
    ['vehicle'],
    (t) => hops(t.drive(2000), 30, 60, 35).drive(2000),
  ],
  [
    'and a kilometre of queue in 25 m hops',
    ['vehicle'],
    (t) =>
      t
        .drive(2000)
        .repeat(40, () => t.drive(25, { ...north, kmh: 10 }).stay(10))
        .drive(2000),
  ],
  ['and a queue out of a car park', ['vehicle'], (t) => hops(t, 5, 85, 45).drive(3000)],
  [
    'and a crawl with spurts in it',
    ['vehicle'],
    (t) =>
      t
        .drive(2000)
        .repeat(8, () => t.drive(100, { ...north, kmh: 4 }).drive(55, { ...north, kmh: 16 }))
        .drive(2000),
  ],
  [
    'and the street along which GPS slept',
    ['vehicle'],
    (t) => t.stay(3000, { silent: true }).drive(190, { silent: true }).drive(3000, north),
  ],
  [
    'popping in on foot ends a drive',
    ['vehicle', 'foot', 'vehicle'],
    (t) =>
      t
        .drive(2000)
        .repeat(3, () => t.walk(130, east).walk(130, west).stay(50))
        .drive(20_000),
  ],
  [
    'however short the walk is',
    ['vehicle', 'foot', 'vehicle'],
    (t) => t.drive(2000).walk(100, east).stay(200).walk(100, west).drive(2000),
  ],
])('%s', (_, modes, draw) => {
  for (const [seed, every] of [1, 1, 5, 5].entries()) {
    const { trips } = measure(draw(trace({ seed, every }).stay(60)).stay(STAY).fixes);
    expect(trips.map(({ mode }) => mode)).toEqual(modes);
  }
});

test('a very slow walk is a walk, with a dash in it or a drive after it', () => {
  const slowly = { kmh: 2 };
  const { fixes } = trace()
    .walk(400, slowly)
    .walk(60, { kmh: 14 })
    .walk(400, slowly)
    .stay(STAY)
    .walk(600, slowly)
    .drive(2000);
  expect(measure(fixes).trips.map(({ mode }) => mode)).toEqual(['foot', 'foot', 'vehicle']);
});

describe.each([260, 800])('creeping for %d m through a car park', (metres) => {
  const creep = (t) => t.drive(metres, { ...north, kmh: 9 });
  test.each([
    ['after the walk to the car', (t) => creep(t.walk(400, west).stay(80)).drive(4000)],
    ['before the walk from it', (t) => creep(t.drive(4000)).stay(80).walk(400, west)],
  ])('%s is part of the drive, and the walk is not', (_, draw) => {
    for (const [seed, every] of [1, 1, 5, 5].entries()) {
      const { trips } = measure(draw(trace({ seed, every }).stay(STAY)).stay(STAY).fixes);
      const walks = trips.filter(({ mode }) => mode === 'foot');
      expect(walks).toMatchObject([{ metres: expect.closeTo(400, -2) }]);
    }
  });
});
