import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.4;
const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 640;

interface LayoutConstraints {
  /** Side-by-side content should stack. */
  isLargeText: boolean;
  isNarrow: boolean;
  /** Either of the above; decoration should give its width to text. */
  isCompact: boolean;
  /** Few lines of text fit; illustrations should give their height to actions. */
  isShort: boolean;
}

export function useLayoutConstraints(): LayoutConstraints {
  const { fontScale, width, height } = useWindowDimensions();
  const isLargeText = fontScale >= MIN_LARGE_FONT_SCALE;
  const isNarrow = width < MIN_REGULAR_WIDTH;
  return {
    isLargeText,
    isNarrow,
    isCompact: isLargeText || isNarrow,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT,
  };
}
