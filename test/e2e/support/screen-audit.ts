import { AxeBuilder } from '@axe-core/playwright';

/** Runs in the page. Lists touch targets under 44 px, and text that leaves the screen sideways. */
function findLayoutFaults() {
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

  const smallTargets = listVisible(
    '[role=button], [role=radio], [role=checkbox], [role=tab]',
  ).filter((element) => {
    const { width, height } = element.getBoundingClientRect();
    return Math.min(width, height) < 43.5;
  });
  const clippedTexts = listVisible('[dir=auto]').filter((element) => {
    const { left, right } = element.getBoundingClientRect();
    // A chart draws beyond its viewport, ready for panning.
    return (
      (left < 0 || right > innerWidth) &&
      !isInHorizontalScroller(element) &&
      !element.closest('[role=img]')
    );
  });
  return [
    ...smallTargets.map((element) => `small target: ${describeElement(element)}`),
    ...clippedTexts.map((element) => `clipped text: ${describeElement(element)}`),
  ];
}

export async function auditScreen(page) {
  const { violations } = await new AxeBuilder({ page })
    .include('body')
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return [
    ...violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 120)}`),
    ...(await page.evaluate(findLayoutFaults)),
  ];
}
