import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import { TouchTarget } from '../../../components/TouchTarget';
import type { ScoreResult } from '../../../domain/scoring/types';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { spacing } from '../../../theme/dimensions';
import { toneColorNames } from '../../../theme/palette';
import { useTheme } from '../../../theme/useTheme';
import { getIngredientStatus } from '../ingredientStatus';
import { IngredientLine } from './IngredientLine';

/** The full ingredient list, collapsed at first, with flagged rows tinted. */
export function IngredientDisclosure({
  result,
}: {
  result: ScoreResult;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <SurfaceCard isPadded={false}>
      <TouchTarget
        label={`All ingredients, ${result.ingredients.length}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <ThemedText weight="semibold" style={styles.title}>
          All ingredients
        </ThemedText>
        <ThemedText variant="secondary" color="mutedText" isNumeric>
          {result.ingredients.length}
        </ThemedText>
        <Chevron size={20} color={colors.mutedText} />
      </TouchTarget>
      {isExpanded &&
        result.ingredients.map(ingredient => {
          const status = getIngredientStatus(ingredient, result);
          const tint = colors[toneColorNames[status.tone].tint];
          return (
            <View
              key={ingredient.position}
              accessible
              style={[
                styles.row,
                ingredient.flags.length > 0 && { backgroundColor: tint },
              ]}
            >
              <IngredientLine ingredient={ingredient} status={status} />
            </View>
          );
        })}
    </SurfaceCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  title: { flex: 1 },
  row: {
    paddingRight: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
