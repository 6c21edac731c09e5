import { type RefObject, useEffect, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import type { TabScreenProps } from '../../../navigation/routes';

// Lets the requested day's entries lay out before the offset is read.
const SCROLL_DELAY_MS = 300;

interface SkinCheckFocus {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** Attach to the view that holds everything above the Skin Check. */
  onContentAboveLayout(event: LayoutChangeEvent): void;
}

/** Scrolls to the Skin Check when the route's `focus` param asks for it. */
export function useSkinCheckFocus({
  navigation,
  route,
}: TabScreenProps<'Log'>): SkinCheckFocus {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offsetRef = useRef(0);
  const focus = route.params?.focus;
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (focus !== 'skinCheck') {
      return undefined;
    }
    const timer = setTimeout(() => {
      scrollRef.current?.scrollTo({
        y: offsetRef.current,
        animated: !isMotionReduced,
      });
      navigation.setParams({ focus: undefined });
    }, SCROLL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [focus, isMotionReduced, navigation]);

  return {
    scrollRef,
    onContentAboveLayout(event) {
      offsetRef.current = event.nativeEvent.layout.height;
    },
  };
}
