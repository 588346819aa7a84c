/** Emulates the phone's text size setting, which react-native-web ignores. A `fontScale` of 1 restores the page. */
export async function scaleText(page, fontScale) {
  await setWindowFontScale(page, fontScale);
  await setFontSizes(page, fontScale);
}

/** react-native-web always reports a `fontScale` of 1, so the state of each `useWindowDimensions` call is set directly. */
function setWindowFontScale(page, fontScale) {
  return page.evaluate(async (fontScale) => {
    const root = document.querySelector('#root');
    const fibers = [root[Object.keys(root).find((key) => key.startsWith('__reactContainer$'))].stateNode.current];
    for (const { child, sibling, memoizedState } of fibers) {
      fibers.push(...[child, sibling].filter(Boolean));
      for (let hook = memoizedState; hook; hook = hook.next) {
        if (hook.memoizedState?.fontScale) hook.queue?.dispatch({ ...hook.memoizedState, fontScale });
      }
    }
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  }, fontScale);
}

function setFontSizes(page, fontScale) {
  return page.evaluate((fontScale) => {
    // `allowFontScaling` and `maxFontSizeMultiplier` do not reach the DOM, so they are read from the element's fiber.
    function getMultiplier(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
      }
      return fontScale;
    }

    document.querySelector('#text-scale')?.remove();
    if (fontScale === 1) return;

    const elements = document.querySelectorAll('body :is([dir="auto"], [dir="auto"] *, input, textarea, select)');
    const rules = [...elements].map((element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const multiplier = getMultiplier(element);
      const scaleLength = (length) => (length === 'normal' ? length : `${parseFloat(length) * multiplier}px`);
      element.dataset.textIndex = index;
      return `[data-text-index="${index}"] {
        font-size: ${scaleLength(fontSize)} !important;
        line-height: ${scaleLength(lineHeight)} !important;
      }`;
    });
    document.head.append(
      Object.assign(document.createElement('style'), { id: 'text-scale', textContent: rules.join('') }),
    );
  }, fontScale);
}
