// React Native for web has no text-size setting, so this does what a phone would: it reports the
// scale to the app, and enlarges each text up to the cap that the text sets.

/** Runs in the page. A text's cap is not in the DOM, so it is read from the nearest React props. */
function enlargeTexts(scale) {
  const enlarged = new WeakSet();

  function capOf(node) {
    const own = node[Object.keys(node).find((key) => key.startsWith('__reactFiber'))];
    for (let fiber = own.return; typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps;
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  new MutationObserver(() => {
    for (const node of document.querySelectorAll('#root :is([dir=auto], input, textarea)')) {
      if (enlarged.has(node)) continue;
      enlarged.add(node);
      const factor = Math.min(scale, capOf(node));
      const { fontSize, lineHeight } = getComputedStyle(node);
      node.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      if (lineHeight !== 'normal') node.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }).observe(document, { subtree: true, childList: true });
}

export async function setTextScale(page, scale) {
  await page.addInitScript(enlargeTexts, scale);
  await page.route('**/index-*.js', async (route) => {
    const parts = (await (await route.fetch()).text()).split('fontScale:1,');
    if (parts.length === 1) throw new Error('The bundle no longer sets fontScale as expected.');
    await route.fulfill({
      contentType: 'text/javascript; charset=utf-8',
      body: parts.join(`fontScale:${scale},`),
    });
  });
}
