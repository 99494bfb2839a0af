import { AxeBuilder } from '@axe-core/playwright';

import { setTextScale } from './support/largeText';
import { tour } from './support/tour';
import { expect, test } from './support/worker';

/** Runs in the page. Lists small targets, sideways overflow, cut text and missing icons. */
function layoutFaults() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (node) => node.checkVisibility() && !node.closest('[inert]'),
    );
  const named = (fault) => (node) => `${fault}: ${node.ariaLabel ?? node.textContent}`;
  const controls = shown(
    'button, a, input, textarea, [role=radio], [role=checkbox], [role=switch]',
  );
  const texts = shown('[dir=auto]');
  const isCut = (node) => node.scrollWidth > node.clientWidth + 1;
  const isOutside = (node) => node.getBoundingClientRect().right > window.innerWidth + 1;
  const hidesText = (node) => node.scrollHeight > node.clientHeight + 1;
  const splitsAFigure = (node) => {
    if (!/^\$[\d,.]+$/.test(node.textContent)) return false;
    return node.offsetHeight > 1.5 * parseFloat(getComputedStyle(node).lineHeight);
  };
  return [
    ...shown('textarea').filter(hidesText).map(named('scrolls')),
    ...texts.filter(splitsAFigure).map(named('split')),
    ...controls
      .filter((node) => Math.min(node.offsetWidth, node.offsetHeight) < 48)
      .map(named('small')),
    ...[...controls, ...texts].filter(isOutside).map(named('outside')),
    ...texts.filter((node) => node.tagName !== 'INPUT' && isCut(node)).map(named('cut')),
    ...texts.filter((node) => node.textContent === '?').map(named('missing icon')),
  ];
}

for (const [colorScheme, width, height, textScale] of [
  ['light', 320, 568, 1],
  ['dark', 390, 844, 1],
  ['dark', 320, 568, 2],
]) {
  test.describe(`${colorScheme} at ${width}×${height}, text at ${textScale}×`, () => {
    test.use({ colorScheme, viewport: { width, height }, reducedMotion: 'reduce' });

    test('every screen passes axe, fits and has 48-point targets', async ({ worker, page }) => {
      test.slow();
      if (textScale > 1) await setTextScale(page, textScale);
      await tour(worker, test.info().outputPath('log.db'), async (screen) => {
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const grave = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
        expect.soft(grave, screen).toEqual([]);
        expect.soft(await page.evaluate(layoutFaults), screen).toEqual([]);
        if (screen.startsWith('running-')) {
          await expect(worker.button('Stop shift')).toBeInViewport({ ratio: 1 });
        }
        if (screen === 'running-searching' && textScale === 1) {
          await expect(worker.text('Hold to add a note')).toBeInViewport({ ratio: 1 });
        }
        if (screen === 'summary')
          await expect(worker.button('Export')).toBeInViewport({ ratio: 1 });
      });
    });
  });
}

test('the field being typed in and Save stay in view as a keyboard opens', async ({
  worker,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await worker.onboard();
  await worker.tab('Shifts');
  await worker.tap('Add a shift');
  await worker.field('Notes').click();
  await page.setViewportSize({ width: 320, height: 308 });

  await expect(worker.field('Notes')).toBeInViewport({ ratio: 1 });
  await expect(worker.button('Save')).toBeInViewport({ ratio: 1 });
});

test('a refused Save scrolls to the field at fault', async ({ worker, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await worker.onboard();
  await worker.tab('Shifts');
  await worker.tap('Add a shift');
  await worker.fill({ 'Km rate': 'abc', 'Start time': '07:00' });
  await worker.tap('Save');

  await expect(worker.text('Enter a plain number')).toBeInViewport();
});
