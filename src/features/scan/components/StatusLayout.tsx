import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useBottomInset } from '../../../components/tabBarGeometry';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { spacing } from '../../../theme/dimensions';

interface StatusLayoutProps {
  onBack?(): void;
  children: ReactNode;
}

/** Covers the screen. Its content is centred, and scrolls when it is too tall. */
export function StatusLayout({
  onBack,
  children,
}: StatusLayoutProps): ReactElement {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomInset() + spacing.md;
  return (
    <View style={[styles.screen, { paddingTop }]}>
      {onBack && <ScreenHeader onBack={onBack} />}
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.background,
  },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
}));
