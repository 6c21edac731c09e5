import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes } from '../theme/dimensions';
import { useTheme } from '../theme/useTheme';
import { TouchTarget } from './TouchTarget';

const iconColorNames = {
  outlined: 'text',
  primary: 'onAccent',
  plain: 'mutedText',
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  variant?: keyof typeof iconColorNames;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'outlined',
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <TouchTarget
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, styles[variant]]}
    >
      <Icon
        size={variant === 'plain' ? 20 : 22}
        color={colors[iconColorNames[variant]]}
      />
    </TouchTarget>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  outlined: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  primary: { backgroundColor: colors.accent },
  plain: {},
}));
