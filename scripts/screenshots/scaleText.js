/**
 * Runs in the page and imitates the system text size, which a browser lacks. It reads
 * `allowFontScaling` and `maxFontSizeMultiplier` from the React elements around each text.
 */
export function scaleText(fontScale) {
  const { document, getComputedStyle } = globalThis;

  function findScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  const elements = [...document.querySelectorAll('[dir], [dir] span, input, textarea')];
  elements.forEach((element) => element.removeAttribute('data-scaled-text'));
  const rules = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = findScale(element);
    return `font-size: calc(${fontSize} * ${scale}) !important; line-height: calc(${lineHeight} * ${scale}) !important`;
  });

  const style = document.getElementById('scaled-text') ?? document.createElement('style');
  style.id = 'scaled-text';
  style.textContent = rules
    .map((rule, index) => `[data-scaled-text="${index}"] { ${rule} }`)
    .join('\n');
  document.head.append(style);
  elements.forEach((element, index) => element.setAttribute('data-scaled-text', index));
}
