/**
 * Runs in the page. Lists the text that a container or the screen cuts off. Text that can be
 * scrolled into view, or that `numberOfLines` shortens, does not count.
 */
export function findClippedText() {
  const TOLERANCE = 2;
  const AXES = [
    { overflowProperty: 'overflowX', start: 'left', end: 'right' },
    { overflowProperty: 'overflowY', start: 'top', end: 'bottom' },
  ];

  function isClipped(element, { overflowProperty, start, end }) {
    const bounds = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const overflow = getComputedStyle(parent)[overflowProperty];
      if (overflow === 'auto' || overflow === 'scroll') return false;
      if (overflow === 'visible') continue;
      const parentBounds = parent.getBoundingClientRect();
      if (bounds[start] < parentBounds[start] - TOLERANCE) return true;
      if (bounds[end] > parentBounds[end] + TOLERANCE) return true;
    }
    return false;
  }

  return [...document.querySelectorAll('[dir="auto"]')]
    .filter((element) =>
      element.checkVisibility({ visibilityProperty: true, opacityProperty: true }),
    )
    .filter((element) => !element.closest('.leaflet-container'))
    .filter((element) => AXES.some((axis) => isClipped(element, axis)))
    .map((element) => `clipped-text: ${element.textContent}`);
}
