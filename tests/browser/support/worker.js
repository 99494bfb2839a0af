import { test as base, expect } from '@playwright/test';

import { installFakeGeolocation } from './fakeGeolocation';

/** A Wednesday, 09:00 in Sydney. */
export const WEDNESDAY = Date.parse('2027-01-06T09:00:00+11:00');

/** What a support worker does with the app, through its screens. */
function workerOn(page) {
  const shown = (locator) => locator.filter({ visible: true });
  const byRole = (role, name) => page.getByRole(role, { name, exact: typeof name === 'string' });
  const dialog = () => page.getByRole('dialog').last();

  const worker = {
    page,
    dialog,
    button: (name) => byRole('button', name),
    field: (label) =>
      shown(page.getByLabel(label, { exact: true })).and(page.locator('input,textarea')),
    text: (text) => shown(page.getByText(text)),
    part: (testId) => shown(page.getByTestId(testId)),
    tap: (name) => worker.button(name).click(),
    confirm: (name) => dialog().getByRole('button', { name, exact: true }).click(),
    tab: (name) => byRole('tab', name).click(),
    now: () => page.evaluate(() => Date.now()),

    async fill(fields) {
      for (const [label, value] of Object.entries(fields)) await worker.field(label).fill(value);
    },

    async choose(opener, option) {
      await worker.tap(opener);
      await byRole('radio', option).click();
    },

    async wait(minutes) {
      await page.clock.setSystemTime((await worker.now()) + minutes * 60_000);
    },

    async onboard() {
      await page.goto('/');
      await worker.tap('Continue');
      await worker.tap('Get started');
      await expect(worker.button('Start shift')).toBeVisible();
    },

    async save() {
      await worker.tap('Save');
      await expect(worker.button('Save')).toBeHidden();
    },

    async addClient(name, rate, more) {
      await worker.tab('Clients');
      await worker.tap('Add a client');
      await worker.fill({ Name: name, 'Hourly rate': rate, ...more });
      await worker.save();
    },

    async addShift(fields, client) {
      await worker.tab('Shifts');
      await worker.tap('Add a shift');
      if (client) await worker.choose(/^Client:/, client);
      await worker.fill(fields);
      await worker.save();
    },

    async start() {
      await worker.tab('Home');
      await worker.tap('Start shift');
      await expect(worker.button('Stop shift')).toBeVisible();
    },

    async stop() {
      await worker.tap('Stop shift');
      await worker.confirm('Stop');
      await expect(worker.field('End time')).toBeVisible();
    },

    /** Plays fixes as if they began now, a minute of them at a time. */
    async travel(fixes) {
      await page.waitForFunction(() => window.fakeGps.isOn());
      const offset = (await worker.now()) + 1000 - fixes[0].t;
      const minutes = new Map();
      for (const fix of fixes) {
        const minute = Math.floor((fix.t - fixes[0].t) / 60_000);
        minutes.set(minute, [...(minutes.get(minute) ?? []), { ...fix, t: fix.t + offset }]);
      }
      for (const some of minutes.values()) {
        await page.clock.setSystemTime(some.at(-1).t);
        await page.evaluate((batch) => batch.forEach(window.fakeGps.report), some);
      }
    },

    /** Returns the path of the file that `action` downloads. */
    async download(action) {
      const [file] = await Promise.all([page.waitForEvent('download'), action()]);
      return file.path();
    },

    async pickBackup(file) {
      const picking = [page.waitForEvent('filechooser'), worker.tap('Restore from a backup')];
      await (await Promise.all(picking))[0].setFiles(file);
    },

    liveKm: async () => parseFloat(await worker.part('live-km').textContent()),
  };
  return worker;
}

/** Every test also fails on anything that the app writes to the console as an error. */
export const test = base.extend({
  permissions: [['geolocation'], { option: true }],

  async worker({ context, page }, run) {
    const errors = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.message));
    await context.addInitScript(installFakeGeolocation);
    await context.clock.setSystemTime(WEDNESDAY);
    await run(workerOn(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
