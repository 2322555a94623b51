import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: TextProps | null;
}

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';

/** react-native-web drops the font scaling props, so they are read from React's tree. */
function getMaxMultiplier(element: HTMLElement): number {
  const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber$'));
  let fiber: Fiber | null = fiberKey ? Reflect.get(element, fiberKey).return : null;
  for (; fiber && !(fiber.stateNode instanceof Element); fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Returns an animation that overrides the size until cancelled, and leaves React's styles alone. */
function createScaledStyle(element: HTMLElement, fontScale: number): Animation {
  const multiplier = Math.min(fontScale, getMaxMultiplier(element));
  const { fontSize, lineHeight } = getComputedStyle(element);
  const scale = (length: string) =>
    length === 'normal' ? length : `${parseFloat(length) * multiplier}px`;
  const keyframe = { fontSize: scale(fontSize), lineHeight: scale(lineHeight) };
  return new Animation(new KeyframeEffect(element, keyframe, { fill: 'forwards' }));
}

/** Simulates the system's font size setting. Call it before the first render. */
export function createFontScaleSetter(rootElement: HTMLElement): (fontScale: number) => void {
  let currentScale = 1;
  let scaledStyles: Animation[] = [];

  function scaleText() {
    scaledStyles.forEach(style => style.cancel());
    const elements =
      currentScale === 1 ? [] : rootElement.querySelectorAll<HTMLElement>(TEXT_SELECTOR);
    scaledStyles = Array.from(elements, element => createScaledStyle(element, currentScale));
    scaledStyles.forEach(style => style.finish());
  }

  const observer = new MutationObserver(scaleText);
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = currentScale;
  });
  return fontScale => {
    if (fontScale === currentScale) return;
    currentScale = fontScale;
    if (fontScale === 1) observer.disconnect();
    else observer.observe(rootElement, { childList: true, subtree: true });
    visualViewport?.dispatchEvent(new Event('resize'));
    scaleText();
  };
}
