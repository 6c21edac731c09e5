import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes, spacing } from '../theme/dimensions';
import {
  darkTheme,
  lightTheme,
  ThemeOverrideContext,
  useTheme,
} from '../theme/useTheme';
import { ActionButton } from './ActionButton';
import { useTabBarOffset } from './tabBarGeometry';
import { ThemedText } from './ThemedText';

// Clears the tab bar and the two-row footer of Product Result.
const BOTTOM_CLEARANCE = 128;

// The library slides with React Native's Animated, which ignores Reduce Motion.
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

interface ToastAction {
  label: string;
  onPress(): void;
}

/**
 * Leaving a screen or opening a sheet hides the toast, so an action that
 * navigates calls this after navigating.
 */
export function showToast(message: string, action?: ToastAction): void {
  Toast.show({
    type: 'notice',
    text1: message,
    props: { action },
    visibilityTime: action ? 6000 : 3500,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}

function ToastBody({
  text1,
  props,
  isVisible,
  hide,
}: ToastConfigParams<{ action?: ToastAction }>): ReactElement | null {
  const styles = useStyles();
  const { action } = props;
  if (!isVisible) {
    return null;
  }
  return (
    <View role="status" style={styles.toast}>
      <ThemedText
        variant="secondary"
        weight="medium"
        maxFontSizeMultiplier={1.5}
        style={styles.message}
      >
        {text1}
      </ThemedText>
      {action && (
        <ActionButton
          label={action.label}
          variant="plain"
          isCompact
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const toastConfig: ToastConfig = {
  notice: params => <ToastBody {...params} />,
};

/** Shows toasts in the opposite theme, so that they contrast with the screen. */
export function ToastHost(): ReactElement {
  const bottomInset = useTabBarOffset();
  const { isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <ThemeOverrideContext value={isDark ? lightTheme : darkTheme}>
      <Toast
        config={toastConfig}
        type="notice"
        position="bottom"
        animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
        bottomOffset={bottomInset + BOTTOM_CLEARANCE}
      />
    </ThemeOverrideContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  message: { flex: 1, paddingVertical: spacing.sm, paddingRight: spacing.sm },
}));
