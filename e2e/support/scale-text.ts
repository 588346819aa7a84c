/**
 * Emulates the phone's text size setting, which react-native-web ignores. A `fontScale` of 1 restores the page.
 * `useWindowDimensions().fontScale` stays 1, so a size computed from it does not grow here as it does on a phone.
 */
export function scaleText(page, fontScale) {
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
