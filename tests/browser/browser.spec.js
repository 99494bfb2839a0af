// What only the browser build does, and gestures that Jest cannot make.
import { buildLog } from '../../bench/logs';
import { trace } from '../support/traces';
import { storeLog } from './support/storeLog';
import { expect, test, WEDNESDAY } from './support/worker';

test.beforeEach(({ worker }) => worker.onboard());

test('a second tab says why it cannot open, and opens once the first has closed', async ({
  page,
  context,
}) => {
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Already open in another tab')).toBeVisible();

  await page.close();
  await second.getByRole('button', { name: 'Try again' }).click();
  await expect(second.getByRole('button', { name: 'Start shift' })).toBeVisible();
});

test('swiping a shift asks before deleting it, and does not open it', async ({ worker, page }) => {
  const swipe = async () => {
    await worker.part('shift-row').hover();
    const { x, y, width } = await worker.part('shift-row').boundingBox();
    await page.mouse.move(x + width - 20, y + 30);
    await page.mouse.down();
    await page.mouse.move(x + width - 220, y + 30, { steps: 12 });
    await page.mouse.up();
  };
  await worker.addShift({ Km: '5' });
  await swipe();
  await worker.confirm('Cancel');
  await expect(worker.part('shift-row')).toHaveCount(1);
  await expect(worker.button('Save')).toBeHidden();

  await swipe();
  await worker.confirm('Delete');
  await expect(worker.text('No shifts yet')).toBeVisible();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, viewport: { width: 320, height: 568 } });

  test('a finger scrolls the shifts, and swipes one', async ({ worker, page, context }) => {
    const touch = await context.newCDPSession(page);
    async function drag(from, by) {
      const send = (type, touchPoints) =>
        touch.send('Input.dispatchTouchEvent', { type, touchPoints });
      const at = (share) => [{ x: from.x + share * by.x, y: from.y + share * by.y }];
      await send('touchStart', at(0));
      for (let step = 1; step <= 12; step++) await send('touchMove', at(step / 12));
      await send('touchEnd', []);
    }
    for (let km = 1; km <= 6; km++) await worker.addShift({ Km: String(km) });
    await drag({ x: 270, y: 200 }, { x: -200, y: 0 });
    await worker.confirm('Cancel');

    const last = worker.part('shift-row').last();
    await expect(last).not.toBeInViewport();
    await drag({ x: 160, y: 450 }, { x: 0, y: -350 });
    await expect(last).toBeInViewport();
    // The add button is above the list, so it can cover no row.
    const add = await worker.button('Add a shift').boundingBox();
    expect(add.y + add.height).toBeLessThanOrEqual(56);
    await expect(worker.button('Save')).toBeHidden();
  });
});

test('a long list draws only nearby rows, and keeps its place behind another tab', async ({
  worker,
  page,
}) => {
  const { bytes } = await buildLog({ shifts: 300, clients: 3 }, WEDNESDAY);
  await storeLog(page, bytes, test.info().outputPath('log.db'));
  await page.goto('/');
  await worker.tab('Shifts');
  const rows = worker.part('shift-row');
  const wanted = rows.filter({ hasText: 'Wed 9 Sep 2026' }).first();
  await expect(async () => {
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 600);
    await expect(wanted).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 60_000 });
  await wanted.evaluate((row) => row.scrollIntoView({ block: 'center' }));

  await worker.start();
  await expect(worker.part('elapsed')).toHaveText(/0:00:0[1-9]/);
  await worker.tab('Shifts');
  // Time for the list to draw any further rows that it wants.
  await page.waitForTimeout(1000);
  await expect(wanted).toBeInViewport();
  await expect.poll(() => rows.count()).toBeLessThan(80);

  await worker.tab('Home');
  await worker.tap('Stop shift');
  await worker.tap(/^Discard/);
  await expect(worker.button('Start shift')).toBeVisible();
  await worker.tab('Shifts');
  await page.waitForTimeout(1000);
  await expect(wanted).toBeInViewport();
  expect(await rows.count()).toBeLessThan(80);
});

test('a date can be typed key by key', async ({ worker, page }) => {
  await worker.tab('Shifts');
  await worker.tap('Add a shift');
  await worker.field('Start date').focus();
  await page.keyboard.type('11112026');

  await expect(worker.field('Start date')).toHaveValue('2026-11-11');
  await expect(worker.field('End date')).toHaveValue('2026-11-11');
  await expect(worker.field('Start time')).toHaveValue('08:00');
});

test('the running timer redraws only itself', async ({ worker, page }) => {
  await worker.start();
  await expect(worker.part('elapsed')).toHaveText(/0:00:0[2-9]/);
  const changed = await page.evaluate(
    () =>
      new Promise((resolve) => {
        const parts = [];
        new MutationObserver((records) => {
          parts.push(...records.map(({ target }) => target.parentElement.dataset.testid));
          if (parts.length >= 3) resolve([...new Set(parts)]);
        }).observe(document.body, {
          subtree: true,
          characterData: true,
          childList: true,
          attributes: true,
        });
      }),
  );
  expect(changed).toEqual(['elapsed']);
});

test('GPS follows each of two shifts in a row, and is off in between', async ({ worker, page }) => {
  for (const metres of [2000, 1000]) {
    await worker.start();
    await worker.travel(trace({ noise: 0 }).drive(metres).fixes);
    await worker.stop();
    await expect(worker.field('Km')).toHaveValue((metres / 1000).toFixed(2));
    await page.waitForFunction(() => !window.fakeGps.isOn());
    await worker.tap('Back');
  }
});

test('Delete all data leaves no marked text in the stored files', async ({ worker, page }) => {
  const holdsMark = async () => {
    // The app's files can be read only while it is not holding them.
    await page.goto('/metadata.json');
    return page.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      const files = await Array.fromAsync((await root.getDirectoryHandle('expo-sqlite')).values());
      const texts = await Promise.all(files.map(async (file) => (await file.getFile()).text()));
      return texts.some((text) => text.includes('MARKED'));
    });
  };
  await worker.addClient('MARKED name', '60', { Notes: 'MARKED notes' });
  await worker.start();
  expect(await holdsMark()).toBe(true);

  await page.goto('/');
  await worker.tab('Settings');
  await worker.tap('Delete all data');
  await worker.fill({ 'Type DELETE to confirm': 'DELETE' });
  await worker.confirm('Delete');
  await expect(worker.button('Continue')).toBeVisible();
  expect(await page.evaluate(() => window.fakeGps.isOn())).toBe(false);
  expect(await holdsMark()).toBe(false);
});

test('a large amount keeps to one line at 320 points wide', async ({ worker, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await worker.addShift({ Km: '2000', 'Km rate': '9999' });
  await worker.tab('Summary');
  await expect(worker.part('Km earnings')).toHaveText('$19,998,000.00');
  for (const amount of await worker.text(/^\$19,998,000\.00$/).all())
    expect((await amount.boundingBox()).height).toBeLessThanOrEqual(30);
});
