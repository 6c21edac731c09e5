import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import type { Product } from '../../../domain/products/product';
import { spacing } from '../../../theme/dimensions';

export function ResultActions({ product }: { product: Product }): ReactElement {
  const navigation = useNavigation();
  const params = { productId: product.id };
  return (
    <View style={styles.row}>
      <ActionButton
        label="Full breakdown"
        variant="secondary"
        icon={List}
        isCompact
        onPress={() => navigation.navigate('FullBreakdown', params)}
        style={styles.half}
      />
      <ActionButton
        label="Edit ingredients"
        variant="secondary"
        icon={Pencil}
        isCompact
        onPress={() => navigation.navigate('EditIngredients', params)}
        style={styles.half}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  half: { flex: 1 },
});
