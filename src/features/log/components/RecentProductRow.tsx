import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { formatProductSubtitle } from '../../../components/ProductRow';
import { formatScoreLabel } from '../../../components/scoreAppearance';
import { ScoreChip } from '../../../components/ScoreChip';
import { TouchTarget } from '../../../components/TouchTarget';
import type { Product } from '../../../domain/products/product';
import {
  getDisplayScore,
  scoreProduct,
} from '../../../domain/products/scoreProduct';
import { appendIngredientPreview } from '../../../domain/products/unnamedLabel';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/useTheme';

interface RecentProductRowProps {
  product: Product;
  isAdded: boolean;
  onToggle(): void;
}

export function RecentProductRow({
  product,
  isAdded,
  onToggle,
}: RecentProductRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const result = scoreProduct(product);
  const score = getDisplayScore(result);
  const hasStrongClogger = result.strongCloggerCount > 0;
  const subtitle = appendIngredientPreview(
    formatProductSubtitle(product),
    product,
  );
  const Icon = isAdded ? Check : Plus;
  return (
    <TouchTarget
      role="checkbox"
      label={`${product.name}, ${subtitle}, ${formatScoreLabel(score, hasStrongClogger)}`}
      aria-checked={isAdded}
      onPress={onToggle}
    >
      <ListRow
        title={product.name}
        subtitle={subtitle}
        leading={
          <View style={[styles.mark, isAdded && styles.addedMark]}>
            <Icon size={18} color={isAdded ? colors.onAccent : colors.accent} />
          </View>
        }
        trailing={
          <ScoreChip score={score} hasStrongClogger={hasStrongClogger} />
        }
      />
    </TouchTarget>
  );
}

const useStyles = createThemedStyles(colors => ({
  mark: {
    padding: 7,
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
  addedMark: { backgroundColor: colors.accent },
}));
