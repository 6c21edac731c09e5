import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ThemedText } from '../../../components/ThemedText';
import { TouchTarget } from '../../../components/TouchTarget';
import { sizes, spacing } from '../../../theme/dimensions';

interface TextLinkProps {
  label: string;
  accessibilityLabel?: string;
  onPress(): void;
}

/** A text button whose touch target overlaps the margins around its line. */
export function TextLink({
  label,
  accessibilityLabel = label,
  onPress,
}: TextLinkProps): ReactElement {
  return (
    <TouchTarget
      label={accessibilityLabel}
      onPress={onPress}
      style={styles.target}
    >
      <ThemedText
        variant="secondary"
        weight="semibold"
        color="accent"
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </ThemedText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginVertical: -spacing.md,
  },
});
