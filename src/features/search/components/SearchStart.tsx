import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ActionRow } from '../../../components/ActionRow';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { ProductRow } from '../../../components/ProductRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { useBottomInset } from '../../../components/tabBarGeometry';
import { ThemedText } from '../../../components/ThemedText';
import type { Product } from '../../../domain/products/product';
import {
  type CategoryFilter,
  matchesCategoryFilter,
} from '../../../domain/search/searchStoredProducts';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useServices';
import { spacing } from '../../../theme/dimensions';
import { SearchFailureBanner } from './SearchFailureBanner';

// Each of these has a match in the starter catalogue.
const suggestionGroups = [
  {
    filter: 'food',
    title: 'Food and drink',
    queries: ['Whole milk', 'Latte', 'Pizza', 'Chocolate', 'Oats'],
  },
  {
    filter: 'skincare',
    title: 'Skincare',
    queries: ['Moisturiser', 'Sunscreen', 'Coconut oil', 'Cleanser'],
  },
];

interface SearchStartProps {
  filter: CategoryFilter;
  onOpen(product: Product): void;
  onSelectQuery(query: string): void;
  onAddManually(): void;
  onPhotographLabel(): void;
}

/** What Search shows before typing: recent products, or suggestions. */
export function SearchStart({
  filter,
  onOpen,
  onSelectQuery,
  onAddManually,
  onPhotographLabel,
}: SearchStartProps): ReactElement {
  const { records, recentIds } = useServices().stores.products;
  const isOnline = useIsOnline();
  const bottomInset = useBottomInset();
  useStore(records.revision);
  const recentProducts = useStore(recentIds)
    .flatMap(id => records.get(id) ?? [])
    .filter(product => matchesCategoryFilter(product, filter));

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottomInset + spacing.lg },
      ]}
    >
      {!isOnline && <SearchFailureBanner failure="offline" />}
      {recentProducts.length > 0 && (
        <>
          <SectionHeader title="Recently viewed" />
          <RowGroup>
            {recentProducts.map(product => (
              <ProductRow
                key={product.id}
                product={product}
                onPress={() => onOpen(product)}
              />
            ))}
          </RowGroup>
        </>
      )}
      {recentProducts.length === 0 && isOnline && (
        <>
          <SectionHeader title="Try a search" />
          <SurfaceCard style={styles.suggestions}>
            {suggestionGroups
              .filter(group => filter === 'all' || group.filter === filter)
              .map(({ title, queries }) => (
                <View key={title} style={styles.group}>
                  <ThemedText variant="secondary" weight="semibold">
                    {title}
                  </ThemedText>
                  <View style={styles.chips}>
                    {queries.map(query => (
                      <ChoiceChip
                        key={query}
                        label={query}
                        icon={Search}
                        onPress={() => onSelectQuery(query)}
                      />
                    ))}
                  </View>
                </View>
              ))}
          </SurfaceCard>
        </>
      )}
      <SectionHeader title="Have the pack with you?" />
      <RowGroup>
        {isOnline && (
          <ActionRow
            icon={ScanLine}
            title="Scan its barcode or label"
            onPress={onPhotographLabel}
          />
        )}
        <ActionRow
          icon={Plus}
          title="Type or paste its ingredients"
          onPress={onAddManually}
        />
      </RowGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, gap: spacing.md },
  suggestions: { gap: spacing.md },
  group: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
