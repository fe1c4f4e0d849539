/**
 * Runs in the browser. Doubles text as a phone's 200% setting does. The browser build drops the
 * props that limit scaling, so they are read from the React fiber of each text element.
 */
export function doubleTextSize() {
  function findScale(element) {
    const fiberKey = Object.keys(element).find(key =>
      key.startsWith('__reactFiber'),
    );
    for (
      let fiber = element[fiberKey].return;
      fiber && !fiber.stateNode;
      fiber = fiber.return
    ) {
      const { allowFontScaling, maxFontSizeMultiplier } =
        fiber.memoizedProps ?? {};
      if (allowFontScaling === false || maxFontSizeMultiplier) {
        return allowFontScaling === false
          ? 1
          : Math.min(2, maxFontSizeMultiplier);
      }
    }
    return 2;
  }

  for (const element of document.querySelectorAll('[dir=auto]')) {
    const { style, dataset } = element;
    if (dataset.scaledSize !== style.fontSize) {
      const scale = findScale(element);
      style.fontSize = `${parseFloat(style.fontSize) * scale}px`;
      style.lineHeight = `${parseFloat(style.lineHeight) * scale}px`;
      dataset.scaledSize = style.fontSize;
    }
  }
}

/** Runs in the browser. The texts that stick out of their button, board or screen where nothing scrolls to them. */
export function findClippedText() {
  const tolerance = 2;
  function isClipped(element) {
    const range = document.createRange();
    range.selectNodeContents(element);
    const { left, right } = element.textContent.includes(' ')
      ? element.getBoundingClientRect()
      : range.getBoundingClientRect();
    const { top, bottom } = element.getBoundingClientRect();
    let scrollsVertically = false;
    for (
      let ancestor = element.parentElement;
      ancestor;
      ancestor = ancestor.parentElement
    ) {
      const { overflowX, overflowY } = getComputedStyle(ancestor);
      if (overflowX === 'auto') {
        return false;
      }
      scrollsVertically ||= overflowY === 'auto';
      const bounds = ancestor.getBoundingClientRect();
      const isContainer =
        overflowX === 'hidden' ||
        ancestor.matches('button, [role=radio], html');
      const sticksOutSideways =
        left < bounds.left - tolerance || right > bounds.right + tolerance;
      const sticksOutVertically =
        !scrollsVertically &&
        (top < bounds.top - tolerance || bottom > bounds.bottom + tolerance);
      if (isContainer && (sticksOutSideways || sticksOutVertically)) {
        return true;
      }
    }
    return false;
  }
  return [...document.querySelectorAll('div[dir=auto], h1, h2')]
    .filter(element => element.checkVisibility() && isClipped(element))
    .map(element => element.textContent);
}
