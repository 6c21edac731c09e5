import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../theme/palette';
import { fontWeights, textStyles, type TextVariant } from '../theme/textStyles';
import { useTheme } from '../theme/useTheme';

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof fontWeights;
  isCentered?: boolean;
  /** Uses digits of equal width, for points and scores. */
  isNumeric?: boolean;
}

// Large type scales less than body type, as it does in the system's own apps.
const maxFontScales: Partial<Record<TextVariant, number>> = {
  title: 1.3,
  heading: 1.5,
};

export function ThemedText({
  variant = 'body',
  color = 'text',
  weight,
  isCentered,
  isNumeric,
  style,
  ...textProps
}: ThemedTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant] ?? 2}
      {...textProps}
      style={[
        textStyles[variant],
        { color: colors[color] },
        weight && { fontWeight: fontWeights[weight] },
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
