import { type ReactElement, useMemo } from 'react';
import { Text } from 'react-native';
import { ProductRow } from '../../../components/ProductRow';
import { ThemedText } from '../../../components/ThemedText';
import type { Product } from '../../../domain/products/product';
import { highlightMatches } from '../../../domain/search/highlightMatches';
import { useRecord } from '../../../hooks/useRecord';
import { useServices } from '../../../hooks/useServices';
import { fontWeights } from '../../../theme/textStyles';

const MATCH_STYLE = { fontWeight: fontWeights.bold };

interface SearchResultRowProps {
  product: Product;
  query: string;
  onOpen(product: Product): void;
}

export function SearchResultRow({
  product,
  query,
  onOpen,
}: SearchResultRowProps): ReactElement {
  // The user may have edited the product since the response arrived.
  const override =
    useRecord(useServices().stores.products.records, product.id)?.override ??
    null;
  const currentProduct = useMemo(
    () => (override === product.override ? product : { ...product, override }),
    [product, override],
  );
  return (
    <ProductRow
      product={currentProduct}
      onPress={() => onOpen(currentProduct)}
      titleContent={
        <ThemedText numberOfLines={3}>
          {highlightMatches(product.name, query).map(
            ({ text, isMatch }, index) => (
              <Text key={index} style={isMatch && MATCH_STYLE}>
                {text}
              </Text>
            ),
          )}
        </ThemedText>
      }
    />
  );
}
