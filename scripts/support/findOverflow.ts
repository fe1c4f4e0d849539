/** Runs in the browser. Says how the board or controls inside `root` overflow, or returns "". */
export function findOverflow(root: Element): string {
  const tolerance = 2;
  return [
    ...root.querySelectorAll<HTMLElement>(
      '[data-testid=board], [data-testid=controls]',
    ),
  ]
    .flatMap(area => {
      const bounds = area.getBoundingClientRect();
      const extraHeight = area.scrollHeight - area.clientHeight;
      const isClipped = [...area.querySelectorAll('[dir=auto]')].some(text => {
        const range = document.createRange();
        range.selectNodeContents(text);
        const { left, right } = range.getBoundingClientRect();
        return (
          right > left &&
          (left < bounds.left - tolerance || right > bounds.right + tolerance)
        );
      });
      return [
        ...(extraHeight > tolerance
          ? [`${area.dataset.testid} is ${extraHeight} points too tall`]
          : []),
        ...(isClipped ? [`${area.dataset.testid} clips text at its side`] : []),
      ];
    })
    .join('; ');
}
