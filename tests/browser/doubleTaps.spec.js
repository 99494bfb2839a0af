// Two real taps on one spot. The second must do nothing, whatever the first has put there.
import { expect, test } from './support/worker';

for (const apart of [120, 300]) {
  test.describe(`taps ${apart} ms apart`, () => {
    test.use({ hasTouch: true, viewport: { width: 360, height: 640 } });

    async function doubleTapAt(page, x, y) {
      const touch = await page.context().newCDPSession(page);
      const tap = () =>
        Promise.all([
          touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] }),
          touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
        ]);
      await Promise.all([tap(), new Promise((resolve) => setTimeout(resolve, apart)).then(tap)]);
      await page.waitForTimeout(900);
    }

    /** `height` is how far down the target the finger lands. */
    async function doubleTap(target, height = 0.5) {
      await target.click({ trial: true });
      await target.page().waitForTimeout(500);
      const box = await target.boundingBox();
      await doubleTapAt(target.page(), box.x + box.width / 2, box.y + box.height * height);
    }

    const inDialog = (worker, name) => worker.dialog().getByRole('button', { name, exact: true });

    test('skip one step of onboarding, not two', async ({ worker, page }) => {
      await page.goto('/');
      await doubleTap(worker.button('Not now'));
      await expect(worker.text('Set up your timesheet')).toBeVisible();
    });

    test('start once, ask once, and log nothing behind a dialog', async ({ worker, page }) => {
      await worker.onboard();
      await doubleTap(worker.button('Start shift'));
      await expect(page.getByRole('dialog')).toBeHidden();
      await worker.wait(10);
      await doubleTap(worker.button('Stop shift'), 0.9);
      await expect(worker.dialog()).toContainText('Stop this shift?');
      await doubleTap(inDialog(worker, 'Cancel'));

      await worker.button('Domestic assistance').click({ delay: 800 });
      await worker.fill({ Note: 'Vacuumed' });
      await doubleTap(inDialog(worker, 'Save'));
      await worker.tap('Stop shift');
      await page.waitForTimeout(500);
      await doubleTapAt(page, 90, 600);
      await worker.tap('Stop shift');
      await doubleTap(inDialog(worker, 'Stop'));
      await expect(worker.field('End time')).toBeVisible();
      await expect(worker.part('activity')).toHaveText([/Domestic assistance.*Vacuumed/]);
    });

    test('delete one activity, and save without changing tab', async ({ worker, page }) => {
      await worker.onboard();
      await worker.start();
      for (const name of ['Personal care', 'Transport', 'Social support']) await worker.tap(name);
      await worker.stop();
      await doubleTap(worker.button(/^Delete Personal care/));
      await expect(worker.part('activity')).toHaveCount(2);
      await doubleTap(worker.button('Save'));
      await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute(
        'aria-selected',
        'true',
      );
    });
  });
}
