import * as fc from 'fast-check';
import Papa from 'papaparse';

import { HOUR, MINUTE } from '../src/domain/time';
import * as step from './screens/steps';
import { openApp } from './support/phone';

const ZONES = ['Sydney', 'Brisbane', 'Adelaide', 'Perth'].map((city) => `Australia/${city}`);

/** Worked out apart from the app's own rules. */
const shownAt = (time, timeZone) => new Date(time).toLocaleString('sv', { timeZone }).slice(0, 16);

async function travelTo(phone, timeZone) {
  await phone.background();
  phone.locale.timeZone = timeZone;
  await phone.foreground();
}

test('a shift keeps its day, week and times after a move to another state', async () => {
  const phone = await openApp({
    now: Date.parse('2026-10-11T23:10+10:00'),
    locale: { timeZone: 'Australia/Brisbane' },
  });
  await step.workShift(phone, 30);
  await travelTo(phone, 'Australia/Sydney');
  expect(step.shown(/^Start time: /)).toBe('Start time: 23:10');
  await phone.tap('Back');
  await phone.tap('Shifts');
  step.reads('shift-row', /Sun 11 Oct · 23:10 – 23:40/);
  await phone.tap('Summary');
  step.reads('Hours', '0.00 h');
});

// Each Monday follows a change of the clocks by a day.
test.each(['2026-10-05', '2027-04-05'])(
  'around %s each shift is in one week’s file, with its own times, wherever that is made',
  async (monday) => {
    const zone = fc.constantFrom(...ZONES);
    const work = fc.record({
      zone,
      pause: fc.integer({ min: 1, max: 70 }),
      minutes: fc.integer({ min: 1, max: 90 }),
    });
    const plans = fc.tuple(fc.array(work, { minLength: 30, maxLength: 30 }), zone, zone);

    await fc.assert(
      fc.asyncProperty(plans, async ([shifts, ...exportZones]) => {
        const phone = await openApp({ now: Date.parse(monday) - 38 * HOUR, access: 'denied' });
        const { startShift, stopShift } = phone.require('src/services/tracking');
        const worked = [];
        for (const { zone: here, pause, minutes } of shifts) {
          phone.locale.timeZone = here;
          phone.skipTo(Date.now() + pause * MINUTE);
          const start = shownAt(Date.now(), here);
          await phone.run(async () => {
            const { id } = await startShift(null, { defaultKmRate: '0' });
            phone.skipTo(Date.now() + minutes * MINUTE);
            await stopShift(id);
          });
          worked.push({ date: start.slice(0, 10), start, end: shownAt(Date.now(), here) });
        }

        await step.buyPro(phone);
        phone.skipTo(Date.parse(monday) + 72 * HOUR);
        for (const [weeksBack, here] of exportZones.entries()) {
          await travelTo(phone, here);
          await phone.tap('Summary');
          if (weeksBack) await phone.tap('Previous week');
          const { data } = Papa.parse(await step.exportWeek(phone), {
            header: true,
            skipEmptyLines: true,
          });
          expect(data).toMatchObject(
            worked.filter(({ date }) => date < monday === (weeksBack === 1)),
          );
          await phone.tap('Back');
        }
        phone.kill();
      }),
      { seed: 14, numRuns: 3, endOnFailure: true },
    );
  },
);
