import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { flagCategoryAppearances } from '../../../components/scoreAppearance';
import { SectionHeader } from '../../../components/SectionHeader';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import type { Product } from '../../../domain/products/product';
import { scoreProduct } from '../../../domain/products/scoreProduct';
import type { FlagCategory } from '../../../domain/scoring/types';
import { spacing } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/useTheme';
import { formatRecognizedCount } from '../flagPresentation';

const MAX_FLAG_COUNT = 3;

function listCheckedCategories(product: Product): FlagCategory[] {
  if (product.category === 'skincare') {
    return ['comedogenic', 'irritant', 'hormonal'];
  }
  // Hormonal is omitted: beside dairy, it would read as "no effect on hormones".
  // Without nutrition figures, a high glycemic load cannot be ruled out.
  return product.glycemicLoad === null && product.sugars_g === null
    ? ['igf1', 'inflammatory']
    : ['igf1', 'glycemic', 'inflammatory'];
}

/** Lists the categories without a flag, for a rated product with few flags. */
export function ClearCategoryList({
  product,
}: {
  product: Product;
}): ReactElement | null {
  const { colors } = useTheme();
  const result = scoreProduct(product);
  if (result.band === 'unrated' || result.flags.length > MAX_FLAG_COUNT) {
    return null;
  }
  const clearCategories = listCheckedCategories(product).filter(category =>
    result.flags.every(flag => flag.category !== category),
  );
  if (clearCategories.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title="Checked, no concern"
        // With no flags, ResultExplanation shows the count.
        detail={
          result.flags.length > 0 &&
          result.recognizedCount < result.ingredients.length
            ? formatRecognizedCount(result)
            : undefined
        }
      />
      <SurfaceCard style={styles.card}>
        {clearCategories.map(category => {
          const { icon, label } = flagCategoryAppearances[category];
          return (
            <View key={category} style={styles.row}>
              <IconTile icon={icon} isSmall />
              <ThemedText style={styles.label}>{label}</ThemedText>
              <Check size={18} color={colors.friendly} />
            </View>
          );
        })}
      </SurfaceCard>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
