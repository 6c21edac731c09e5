import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/dimensions';
import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';

const DISMISS_DISTANCE = 96;
const SPRING_CONFIG = { duration: 300, dampingRatio: 1 };

export interface SheetPanelProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Stays in view while `children` scrolls. */
  footer?: ReactNode;
}

/**
 * A bottom sheet and its scrim, filling the parent. A route with the
 * transparentModal presentation renders it directly; screens use ModalSheet.
 */
export function SheetPanel({
  title,
  onClose,
  children,
  footer,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, spacing.lg);
  const slideDistance = useWindowDimensions().height / 2;
  const translateY = useSharedValue(useReducedMotion() ? 0 : slideDistance);
  useEffect(() => {
    translateY.set(withSpring(0, SPRING_CONFIG));
  }, [translateY]);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: translateY.get() }],
  }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(event => translateY.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      translateY.set(withSpring(0, SPRING_CONFIG));
      if (event.translationY > DISMISS_DISTANCE) {
        onClose();
      }
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={styles.scrim}
      />
      <Animated.View
        aria-modal
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.panel, animatedStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <ThemedText
                role="heading"
                variant="heading"
                numberOfLines={3}
                style={styles.title}
              >
                {title}
              </ThemedText>
              <IconButton
                icon={X}
                label="Close"
                variant="plain"
                onPress={onClose}
              />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? spacing.md : paddingBottom },
          ]}
        >
          {children}
        </ScrollView>
        {footer ? (
          <View style={[styles.footer, { paddingBottom }]}>{footer}</View>
        ) : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handle: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.neutralGraphic,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  scroll: { flexGrow: 0 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  content: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    gap: spacing.md,
  },
}));
