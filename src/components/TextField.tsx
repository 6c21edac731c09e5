import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/dimensions';
import { textStyles } from '../theme/textStyles';
import { useTheme } from '../theme/useTheme';
import { ThemedText } from './ThemedText';

interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <ThemedText variant="secondary" weight="semibold" style={styles.text}>
          {label}
        </ThemedText>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error ? styles.invalid : null,
        ]}
      >
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.mutedText}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={1.6}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
        />
        {trailing}
      </View>
      {note ? (
        <ThemedText
          variant="caption"
          color={error ? 'trigger' : 'mutedText'}
          role={error ? 'alert' : undefined}
          style={styles.text}
        >
          {note}
        </ThemedText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: 6 },
  text: { paddingHorizontal: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.triggerGraphic },
  leading: { paddingLeft: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    fontSize: textStyles.body.fontSize,
    color: colors.text,
  },
  multiline: { textAlignVertical: 'top' },
}));
