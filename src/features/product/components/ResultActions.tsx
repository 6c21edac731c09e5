import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { ThemedText } from '../../../components/ThemedText';
import { formatDayPhrase } from '../../../domain/diary/dateLabels';
import type { LocalDate } from '../../../domain/diary/localDate';
import type { Product } from '../../../domain/products/product';
import { scoreProduct } from '../../../domain/products/scoreProduct';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme/dimensions';
import { useLayoutConstraints } from '../../../theme/useLayoutConstraints';
import { useLogProduct } from '../hooks/useLogProduct';

interface ResultActionsProps {
  product: Product;
  logDate?: LocalDate;
}

export function ResultActions({
  product,
  logDate,
}: ResultActionsProps): ReactElement {
  const navigation = useNavigation();
  const logProduct = useLogProduct();
  const { isCompact } = useLayoutConstraints();
  const today = useToday();
  const params = { productId: product.id };
  const isUnrated = scoreProduct(product).band === 'unrated';

  return (
    <>
      <View style={styles.row}>
        <ActionButton
          label="Full breakdown"
          variant="secondary"
          icon={isCompact ? undefined : List}
          isCompact
          onPress={() => navigation.navigate('FullBreakdown', params)}
          style={styles.half}
        />
        <ActionButton
          label="Edit ingredients"
          variant={isUnrated ? 'primary' : 'secondary'}
          icon={isCompact ? undefined : Pencil}
          isCompact
          onPress={() => navigation.navigate('EditIngredients', params)}
          style={styles.half}
        />
      </View>
      <ActionButton
        label="Log it"
        variant={isUnrated ? 'secondary' : 'primary'}
        icon={Plus}
        onPress={() => logProduct(product, logDate)}
      />
      {logDate && (
        <ThemedText
          variant="caption"
          color="mutedText"
          isCentered
          maxFontSizeMultiplier={1.4}
          style={styles.logDate}
        >
          Goes in your log for {formatDayPhrase(logDate, today)}
        </ThemedText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  half: { flex: 1 },
  logDate: { marginTop: -spacing.xxs, marginBottom: -spacing.sm },
});
