/**
 * Runs in the page. Scales text as a phone's accessibility setting does, which a browser cannot:
 * by `fontScale`, capped by the nearest `maxFontSizeMultiplier`, unless `allowFontScaling` is false.
 */
export function emulateFontScale(fontScale) {
  function findProp(element, name) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.[name] !== undefined) return fiber.memoizedProps[name];
    }
    return undefined;
  }

  function scaleNewText() {
    const elements = [
      ...document.querySelectorAll(
        ':is([dir=auto], [dir=auto] span, input, textarea):not([data-scaled])',
      ),
    ];
    const metrics = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { fontSize, lineHeight };
    });
    elements.forEach((element, index) => {
      element.dataset.scaled = 'true';
      if (findProp(element, 'allowFontScaling') === false) return;
      const scale = Math.min(fontScale, findProp(element, 'maxFontSizeMultiplier') || fontScale);
      for (const [property, value] of Object.entries(metrics[index])) {
        if (value.endsWith('px')) element.style[property] = `${parseFloat(value) * scale}px`;
      }
    });
  }

  new MutationObserver(scaleNewText).observe(document, { childList: true, subtree: true });
}
