import { Dimensions, StyleSheet, type TextProps } from 'react-native';
import type { SimulatedSystem } from './simulated-system';

const TEXT_SELECTOR = '[dir=auto], [dir=auto] span';

interface Fiber {
  type?: { displayName?: string };
  memoizedProps: TextProps;
  return: Fiber | null;
}

/** react-native-web does not pass the font-scaling props to the DOM, so they are read from React's tree. */
function getTextProps(element: Element): TextProps {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$')) ?? '';
  let fiber = Reflect.get(element, fiberKey) as Fiber | null | undefined;
  while (fiber && !['Text', 'TextInput'].includes(fiber.type?.displayName ?? ''))
    fiber = fiber.return;
  return fiber?.memoizedProps ?? {};
}

function getMaxFontScale(element: Element | null): number {
  if (!element?.matches(TEXT_SELECTOR)) return Infinity;
  const { allowFontScaling, maxFontSizeMultiplier } = getTextProps(element);
  if (allowFontScaling === false) return 1;
  return maxFontSizeMultiplier ?? getMaxFontScale(element.parentElement);
}

/** Sets the custom properties that index.html applies over the element's own font size. */
function scaleTextElements(fontScale: number): void {
  for (const element of document.body.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
    const { fontSize, lineHeight } = StyleSheet.flatten([getTextProps(element).style]);
    if (fontSize === undefined) continue;
    const scale = Math.min(fontScale, getMaxFontScale(element));
    element.toggleAttribute('data-scaled', scale !== 1);
    element.style.setProperty('--font-size', `${fontSize * scale}px`);
    element.style.setProperty('--line-height', lineHeight ? `${lineHeight * scale}px` : 'normal');
  }
}

/** Stands in for a phone's text size setting, which react-native-web fixes at 1. */
export function simulateFontScale({ state }: SimulatedSystem): void {
  const getFontScale = (): number => state.getState().fontScale;
  const observer = new MutationObserver(() => scaleTextElements(getFontScale()));

  function applyFontScale(): void {
    Dimensions.get('window').fontScale = getFontScale();
    scaleTextElements(getFontScale());
    if (getFontScale() === 1) observer.disconnect();
    else observer.observe(document.body, { childList: true, subtree: true });
  }

  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
  state.subscribe((next, previous) => {
    // A resize is the only event on which react-native-web notifies `useWindowDimensions`.
    if (next.fontScale !== previous.fontScale) visualViewport?.dispatchEvent(new Event('resize'));
  });
}
