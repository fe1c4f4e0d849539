/** Long enough for lists to add their rows and for buttons to lose their pressed look. */
const SETTLING_MS = 2000;

/** React DOM keeps an element's latest props on it, and replaces that object whenever the element renders. */
function snapshotProps() {
  const elements = [...document.querySelectorAll('#root *')];
  const propsKey = Object.keys(elements[0]).find(key =>
    key.startsWith('__reactProps'),
  );
  return new Map(elements.map(element => [element, element[propsKey]]));
}

/** Counts the elements that `action` renders, inside and outside the elements that match `selector`. */
export async function countRenderedElements(page, selector, action) {
  await page.clock.runFor(SETTLING_MS);
  const earlierProps = await page.evaluateHandle(snapshotProps);
  await action();
  await page.clock.runFor(SETTLING_MS);
  const laterProps = await page.evaluateHandle(snapshotProps);
  return page.evaluate(
    ([before, after, containerSelector]) => {
      const rendered = [...after.keys()].filter(
        element => after.get(element) !== before.get(element),
      );
      const inside = rendered.filter(element =>
        element.closest(containerSelector),
      ).length;
      return { inside, outside: rendered.length - inside };
    },
    [earlierProps, laterProps, selector],
  );
}
