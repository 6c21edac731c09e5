import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../components/ThemedText';
import { formatLift } from '../insightsText';

interface LiftValueProps {
  lift: number;
  caption: string;
  isSignificant?: boolean;
}

export function LiftValue({
  lift,
  caption,
  isSignificant = false,
}: LiftValueProps): ReactElement {
  return (
    <View style={styles.column}>
      <ThemedText
        weight="bold"
        color={isSignificant ? 'trigger' : 'mutedText'}
        isNumeric
        maxFontSizeMultiplier={1.4}
      >
        {formatLift(lift)}
      </ThemedText>
      <ThemedText
        variant="caption"
        color="mutedText"
        maxFontSizeMultiplier={1.4}
      >
        {caption}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({ column: { alignItems: 'flex-end' } });
