import { Dimensions } from 'react-native';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

// Enough levels to get from a DOM element to its Text or TextInput component.
const MAX_FIBER_DEPTH = 6;
const NESTED_TEXT_SELECTOR = '[data-scaled] :is(span, a)';

/** react-native-web drops this prop, so it is read from the React tree. */
function findMaxMultiplier(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  );
  let fiber: Fiber | null = fiberEntry?.[1] ?? null;
  for (let depth = 0; fiber && depth < MAX_FIBER_DEPTH; depth += 1) {
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    fiber = fiber.return;
  }
  return Infinity;
}

function scaleText(fontScale: number): void {
  const selector =
    ':is(div, h1, input, textarea)[dir="auto"]:not([data-scaled])';
  for (const element of document.querySelectorAll<HTMLElement>(selector)) {
    const scale = Math.min(fontScale, findMaxMultiplier(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.scaled = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
  for (const element of document.querySelectorAll<HTMLElement>(
    NESTED_TEXT_SELECTOR,
  )) {
    element.style.fontSize = 'inherit';
    element.style.lineHeight = 'inherit';
  }
}

/** Imitates the phone's text size setting, which browsers do not have. */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = name => ({ ...getDimensions(name), fontScale });
  new MutationObserver(() => scaleText(fontScale)).observe(document.body, {
    childList: true,
    subtree: true,
  });
}
