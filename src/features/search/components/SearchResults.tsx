import { type ReactElement, useEffect, useRef } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { FadeInView } from '../../../components/FadeInView';
import { RowSeparator } from '../../../components/RowGroup';
import { SkeletonRows } from '../../../components/Skeleton';
import { useBottomInset } from '../../../components/tabBarGeometry';
import { ThemedText } from '../../../components/ThemedText';
import type { Product } from '../../../domain/products/product';
import type { CategoryFilter } from '../../../domain/search/searchStoredProducts';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii, spacing } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/useTheme';
import { useProductSearch } from '../hooks/useProductSearch';
import { type NoResultsActions, NoResultsState } from './NoResultsState';
import { SearchFailureBanner } from './SearchFailureBanner';
import { SearchResultRow } from './SearchResultRow';

interface SearchResultsProps extends NoResultsActions {
  query: string;
  filter: CategoryFilter;
  onOpen(product: Product): void;
}

export function SearchResults({
  query,
  filter,
  onOpen,
  ...actions
}: SearchResultsProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const search = useProductSearch(query, filter);
  const { products, matchedQuery, failure } = search;

  const listRef = useRef<FlatList<Product>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [matchedQuery, filter]);

  if (search.isLoading) {
    return (
      <View style={styles.content}>
        <SkeletonRows label="Searching" rowCount={6} />
      </View>
    );
  }

  const header = (
    <View style={(failure || search.isCorrected) && styles.header}>
      {failure && (
        <SearchFailureBanner failure={failure} onRetry={search.retry} />
      )}
      {search.isCorrected && (
        <ThemedText
          variant="secondary"
          color="mutedText"
          style={styles.correction}
        >
          Showing results for{' '}
          <ThemedText variant="secondary" weight="semibold">
            {matchedQuery}
          </ThemedText>
        </ThemedText>
      )}
    </View>
  );

  const footer = search.hasNextPage ? (
    <ActivityIndicator
      aria-label="Loading more results"
      color={colors.accent}
      style={styles.footer}
    />
  ) : (
    <ActionButton
      label="Not here? Add it yourself"
      variant="plain"
      isCompact
      onPress={actions.onAddManually}
      style={styles.footer}
    />
  );

  // The list fades in as a whole, so that later keystrokes do not flicker.
  return (
    <FadeInView style={styles.list}>
      <FlatList
        ref={listRef}
        data={products}
        keyExtractor={product => product.id}
        renderItem={({ item, index }) => (
          <View
            style={[
              styles.row,
              index === 0 && styles.firstRow,
              index === products.length - 1 && styles.lastRow,
            ]}
          >
            {index > 0 && <RowSeparator />}
            <SearchResultRow
              product={item}
              query={matchedQuery}
              onOpen={onOpen}
            />
          </View>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <NoResultsState
            query={matchedQuery}
            filter={filter}
            hasRequestFailed={failure !== null}
            {...actions}
          />
        }
        ListFooterComponent={products.length > 0 ? footer : null}
        onEndReached={search.loadNextPage}
        onEndReachedThreshold={0.5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={[
          styles.content,
          { paddingBottom: bottomInset + spacing.lg },
        ]}
      />
    </FadeInView>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { flex: 1 },
  content: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.sm, marginBottom: spacing.sm },
  correction: { paddingHorizontal: spacing.xs },
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  footer: { marginTop: spacing.md },
}));
