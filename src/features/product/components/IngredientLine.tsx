import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../components/ThemedText';
import type { AnalyzedIngredient } from '../../../domain/scoring/types';
import { spacing } from '../../../theme/dimensions';
import { toneColorNames } from '../../../theme/palette';
import { useLayoutConstraints } from '../../../theme/useLayoutConstraints';
import type { IngredientStatus } from '../ingredientStatus';

interface IngredientLineProps {
  ingredient: AnalyzedIngredient;
  status: IngredientStatus;
}

/** An ingredient's position, its text and how it was scored. */
export function IngredientLine({
  ingredient,
  status,
}: IngredientLineProps): ReactElement {
  const { isLargeText } = useLayoutConstraints();
  return (
    <View style={styles.line}>
      <ThemedText
        variant="secondary"
        color="mutedText"
        isNumeric
        maxFontSizeMultiplier={1.3}
        style={isLargeText ? styles.largePosition : styles.position}
      >
        {ingredient.position}
      </ThemedText>
      <View style={styles.texts}>
        <ThemedText weight={ingredient.flags.length > 0 ? 'medium' : 'regular'}>
          {ingredient.text}
        </ThemedText>
        <ThemedText variant="caption" color={toneColorNames[status.tone].text}>
          {status.text}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingVertical: 9,
  },
  // Both widths hold two digits, so that the names align.
  position: { minWidth: 20 },
  largePosition: { minWidth: 24 },
  texts: { flex: 1 },
});
