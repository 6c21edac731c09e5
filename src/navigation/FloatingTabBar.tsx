import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useTabBarOffset } from '../components/tabBarGeometry';
import { ThemedText } from '../components/ThemedText';
import { TouchTarget } from '../components/TouchTarget';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes, spacing } from '../theme/dimensions';
import { useTheme } from '../theme/useTheme';
import type { MainTabParams } from './routes';

const tabIcons: Record<keyof MainTabParams, LucideIcon> = {
  Scan: ScanLine,
  Search,
  Log: NotebookPen,
  Insights: ChartSpline,
  Settings,
};

interface FloatingTabBarProps extends BottomTabBarProps {
  /** Hides the content that scrolls below the bar. */
  hasBackdrop: boolean;
}

export function FloatingTabBar({
  state,
  navigation,
  hasBackdrop,
}: FloatingTabBarProps): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const bottom = useTabBarOffset();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  if (isKeyboardVisible) {
    return null;
  }
  return (
    <>
      {hasBackdrop && (
        <View
          style={[styles.backdrop, { height: bottom + sizes.tabBarHeight / 2 }]}
        />
      )}
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'mutedText';
          const Icon = tabIcons[route.name as keyof MainTabParams];
          return (
            <TouchTarget
              key={route.key}
              role="tab"
              label={route.name}
              aria-selected={isSelected}
              onPress={() => {
                navigation.emit({
                  type: 'tabPress',
                  target: route.key,
                  canPreventDefault: true,
                });
                navigation.navigate(route.name);
              }}
              style={[styles.tab, isSelected && styles.selected]}
            >
              <Icon size={22} color={colors[color]} />
              <ThemedText
                variant="tag"
                color={color}
                maxFontSizeMultiplier={1.1}
                numberOfLines={1}
              >
                {route.name}
              </ThemedText>
            </TouchTarget>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: sizes.tabBarHeight,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: radii.round,
  },
  selected: { backgroundColor: colors.accentTint },
}));
