import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/dimensions';
import { type Tone, toneColorNames } from '../theme/palette';
import { useTheme } from '../theme/useTheme';
import { GradientFill } from './GradientFill';

interface SurfaceCardProps extends ViewProps {
  /** Tints the top left corner. */
  tone?: Tone;
  isPadded?: boolean;
}

export function SurfaceCard({
  tone,
  isPadded = true,
  style,
  children,
  ...viewProps
}: SurfaceCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      {...viewProps}
      style={[styles.card, isPadded && styles.padded, style]}
    >
      {tone && (
        <GradientFill
          color={colors[toneColorNames[tone].tint]}
          direction="diagonal"
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg },
}));
