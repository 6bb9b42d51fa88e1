import { Dimensions, type TextProps } from 'react-native';

// Emulates the system's text size, which react-native-web ignores.

declare global {
  interface Window {
    setFontScale(fontScale: number): Promise<void>;
  }
}

type ScalingProps = Pick<
  TextProps,
  'allowFontScaling' | 'maxFontSizeMultiplier'
>;

interface Fiber {
  memoizedProps: ScalingProps | null;
  return: Fiber | null;
}

let currentFontScale = 1;
let fontOverrides: Animation[] = [];

/** The scaling props never reach the DOM, so they are read from React's tree. */
function getMaxFontScale(element: Element): number {
  let fiber: Fiber | null | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  for (; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } =
      fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

function getScaledFont(element: Element): Keyframe {
  const scale = Math.min(currentFontScale, getMaxFontScale(element));
  const scaleLength = (length: string) =>
    length.endsWith('px') ? `${parseFloat(length) * scale}px` : length;
  const { fontSize, lineHeight } = getComputedStyle(element);
  return {
    fontSize: scaleLength(fontSize),
    lineHeight: scaleLength(lineHeight),
  };
}

Dimensions.addEventListener('change', dimensions => {
  dimensions.window.fontScale = currentFontScale;
});

window.setFontScale = async fontScale => {
  fontOverrides.forEach(override => override.cancel());
  if (fontScale !== currentFontScale) {
    currentFontScale = fontScale;
    visualViewport?.dispatchEvent(new Event('resize'));
    await new Promise(resolve =>
      requestIdleCallback(resolve, { timeout: 1000 }),
    );
  }
  const elements =
    fontScale === 1 ? [] : [...document.querySelectorAll('[dir="auto"]')];
  // A finished animation overrides a style without touching what React manages.
  fontOverrides = elements
    .map(element => ({ element, font: getScaledFont(element) }))
    .map(({ element, font }) => element.animate([font], { fill: 'forwards' }));
};
