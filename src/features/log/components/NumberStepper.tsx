import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';
import { fontWeights } from '../../../theme/textStyles';

interface NumberStepperProps {
  label: string;
  value: string;
  inputMode: 'decimal' | 'numeric';
  hint?: string;
  error?: string;
  onChangeText(text: string): void;
  onStep(direction: 1 | -1): void;
  onSubmitEditing(): void;
}

/** A number field between a minus and a plus button. */
export function NumberStepper({
  onStep,
  ...fieldProps
}: NumberStepperProps): ReactElement {
  const name = fieldProps.label.toLowerCase();
  return (
    <TextField
      {...fieldProps}
      maxLength={5}
      selectTextOnFocus
      style={styles.input}
      leading={
        <IconButton
          icon={Minus}
          label={`Decrease ${name}`}
          variant="plain"
          onPress={() => onStep(-1)}
        />
      }
      trailing={
        <View style={styles.trailing}>
          <IconButton
            icon={Plus}
            label={`Increase ${name}`}
            variant="plain"
            onPress={() => onStep(1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { textAlign: 'center', fontWeight: fontWeights.semibold },
  // Mirrors the padding that TextField puts before `leading`.
  trailing: { paddingRight: 14 },
});
