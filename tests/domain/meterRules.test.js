// Each of these fails without the one rule of the meter that it names.
import { expectNear, measure } from '../support/meter';
import { EAST, NORTH, SOUTH, trace } from '../support/traces';

const SILENT = { silent: true };
const [north, east, south] = [NORTH, EAST, SOUTH].map((heading) => ({ heading }));
const unseen = (way) => ({ ...way, ...SILENT });

const modesOf = ({ fixes }, untracked) => measure(fixes, untracked).trips.map(({ mode }) => mode);

test.each([
  [
    'a clear detour out of a car park counts',
    5,
    (t) =>
      t
        .stay(600)
        .drive(70, { ...south, kmh: 12 })
        .drive(40, { ...east, kmh: 12 })
        .drive(500, { ...north, kmh: 30 }),
  ],
  [
    'a place is left at once by a fix that follows one halfway out',
    30,
    (t) => t.stay(120).walk(110, north).walk(110, south).stay(120),
  ],
  [
    'a last step under way needs no second fix',
    30,
    (t) =>
      t
        .drive(1000, north)
        .drive(50, { ...east, kmh: 12 })
        .stay(900),
  ],
  [
    'a place is believed soon after the phone was seen on its way',
    5,
    (t) =>
      t
        .drive(1000, { ...north, kmh: 20 })
        .drive(1500, unseen(north))
        .stay(600)
        .drive(1000, unseen(south))
        .stay(400, SILENT)
        .stay(600),
  ],
  [
    'or near to where it was',
    5,
    (t) =>
      t
        .drive(3000, north)
        .drive(1500, unseen(north))
        .stay(400, SILENT)
        .stay(600)
        .drive(1000, unseen(south))
        .stay(400, SILENT)
        .stay(600),
  ],
])('%s', (_, every, draw) => {
  const day = draw(trace({ every, seed: 3 }));
  expectNear(measure(day.fixes).metres, day.metres, 0.04);
});

test.each([
  ['a short dash is part of a walk', ['foot'], (t) => t.walk(400).walk(120, { kmh: 14 }).walk(400)],
  [
    'the way out of a station is not parking',
    ['vehicle', 'foot'],
    (t) => t.drive(3000).drive(3000, SILENT).walk(200, east).stay(600),
  ],
  [
    'moving about long before leaving is no trip',
    ['vehicle'],
    (t) =>
      t
        .stay(300, { accuracy: 15 })
        .walk(50, { heading: 50, accuracy: 15 })
        .stay(900, { accuracy: 15 })
        .drive(400, unseen(north))
        .stay(900, SILENT)
        .stay(60),
  ],
])('%s', (_, modes, draw) => {
  expect(modesOf(draw(trace()))).toEqual(modes);
});

test.each([0, 1])('an errand stays unconfirmed where only silence %d was untracked', (which) => {
  const day = trace().stay(60);
  const silences = [north, south].map((way) => {
    const span = { from: day.now, to: day.drive(5000, unseen(way)).now, cause: 'paused' };
    day.stay(40);
    return span;
  });
  expect(modesOf(day, [silences[which]])).toEqual(['unconfirmed']);
});

test('a false place’s last fix is not the start of the drive that follows it', () => {
  const day = trace({ noise: 0 }).stay(600).stay(120, SILENT).stay(600, { off: 800 });
  day.stay(5, { off: 850 }).stay(35, { every: 35 }).drive(3000, { heading: 270 });
  expectNear(measure(day.fixes).metres, 3000);
});
