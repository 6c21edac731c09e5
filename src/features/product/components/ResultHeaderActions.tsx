import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { IconButton } from '../../../components/IconButton';
import type { Product } from '../../../domain/products/product';
import { radii, spacing } from '../../../theme/dimensions';
import { useLayoutConstraints } from '../../../theme/useLayoutConstraints';
import { useDeleteProduct } from '../hooks/useDeleteProduct';

export function ResultHeaderActions({
  product,
}: {
  product: Product;
}): ReactElement {
  const navigation = useNavigation();
  const deleteProduct = useDeleteProduct(product);
  const { isLargeText } = useLayoutConstraints();
  if (product.source === 'catalogue') {
    return (
      <IconButton
        icon={Info}
        label="How scores work"
        onPress={() => navigation.navigate('HowScoresWork')}
      />
    );
  }
  const photoProps = {
    label: 'Add another photo',
    icon: Camera,
    onPress: () =>
      navigation.navigate('Capture', { appendToProductId: product.id }),
  };
  const photoButton = isLargeText ? (
    <IconButton {...photoProps} />
  ) : (
    <ActionButton
      {...photoProps}
      variant="secondary"
      isCompact
      style={styles.photoButton}
    />
  );
  return (
    <>
      {product.source === 'label' && photoButton}
      <IconButton
        icon={Trash}
        label="Delete product"
        onPress={() => {
          void deleteProduct();
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  photoButton: {
    // The space between the two icon buttons on a 320-point screen.
    maxWidth: 172,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sheet,
  },
});
