/** Runs in the page. Lists touch targets under 44 px, and text that cannot be read in full. */
export function findLayoutFaults() {
  const TOLERANCE_PX = 1.5;
  const listVisible = (selector) =>
    [...document.body.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
  const describeElement = (element) => (element.ariaLabel ?? element.textContent).slice(0, 40);

  function isInHorizontalScroller(element) {
    return (
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScroller(element.parentElement))
    );
  }

  function isSmallTarget(element) {
    const { width, height } = element.getBoundingClientRect();
    return Math.min(width, height) < 43.5;
  }

  function isOffScreen(element) {
    const { left, right } = element.getBoundingClientRect();
    return (left < 0 || right > innerWidth) && !isInHorizontalScroller(element);
  }

  // A preview of several lines may end in an ellipsis, because its full text is one tap away.
  function isTruncated(element) {
    return element.scrollWidth > element.clientWidth + TOLERANCE_PX;
  }

  function hasBrokenWord(element) {
    // An email address has no place to wrap.
    if (element.textContent.includes('@')) return false;
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      for (const { 0: word, index } of walker.currentNode.data.matchAll(/[\p{L}\p{N}.]+/gu)) {
        const range = new Range();
        range.setStart(walker.currentNode, index);
        range.setEnd(walker.currentNode, index + word.length);
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) return true;
      }
    }
    return false;
  }

  function overflowsParent(element) {
    if (getComputedStyle(element).position === 'absolute') return false;
    const inner = element.getBoundingClientRect();
    const outer = element.parentElement.getBoundingClientRect();
    return Math.max(inner.right - outer.right, inner.bottom - outer.bottom) > TOLERANCE_PX;
  }

  const targets = listVisible('[role=button], [role=radio], [role=checkbox], [role=tab]');
  // A chart draws beyond its viewport, ready for panning.
  const texts = listVisible('[dir=auto]:not(input, textarea)').filter(
    (element) => !element.closest('[role=img]'),
  );
  const shortInputs = listVisible('input').filter(({ value }) => value.length <= 10);
  const checks = [
    ['small target', targets, isSmallTarget],
    ['target off screen', targets, isOffScreen],
    ['text off screen', texts, isOffScreen],
    ['truncated text', texts, isTruncated],
    ['broken word', texts, hasBrokenWord],
    ['text overflows its parent', texts, overflowsParent],
    ['truncated value', shortInputs, isTruncated],
  ];
  return checks.flatMap(([fault, elements, hasFault]) =>
    elements.filter(hasFault).map((element) => `${fault}: ${describeElement(element)}`),
  );
}
