import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { durationsMs } from '../theme/dimensions';

const STAGGER_DELAY_MS = 30;
const MAX_STAGGER_INDEX = 5;

interface FadeInViewProps {
  /** The row's index in its list. Later rows start later. */
  index?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades in once, on mount, unless Reduce Motion is on. */
export function FadeInView({
  index = 0,
  style,
  children,
}: FadeInViewProps): ReactElement {
  const delayMs = Math.min(index, MAX_STAGGER_INDEX) * STAGGER_DELAY_MS;
  return (
    <Animated.View
      entering={FadeIn.duration(durationsMs.fade).delay(delayMs)}
      style={style}
    >
      {children}
    </Animated.View>
  );
}
