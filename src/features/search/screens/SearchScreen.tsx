import { useNavigation } from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TextField } from '../../../components/TextField';
import type { Product } from '../../../domain/products/product';
import {
  cleanQuery,
  MAX_QUERY_LENGTH,
  MIN_QUERY_LENGTH,
  parseBarcodeQuery,
} from '../../../domain/search/queryTerms';
import type { CategoryFilter } from '../../../domain/search/searchStoredProducts';
import { useOpenProduct } from '../../../hooks/useOpenProduct';
import type {
  NewProductParams,
  RootScreenProps,
  TabScreenProps,
} from '../../../navigation/routes';
import { spacing } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/useTheme';
import { SearchResults } from '../components/SearchResults';
import { SearchStart } from '../components/SearchStart';

const filterOptions = [
  { label: 'All', value: 'all' },
  { label: 'Food & drink', value: 'food' },
  { label: 'Skincare', value: 'skincare' },
] as const;

type SearchScreenProps = Pick<
  TabScreenProps<'Search'> | RootScreenProps<'LogSearch'>,
  'route'
>;

export function SearchScreen({ route }: SearchScreenProps): ReactElement {
  const logDate = route.params?.logDate;
  const navigation = useNavigation();
  const openProduct = useOpenProduct();
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<CategoryFilter>('all');

  const query = cleanQuery(text);
  const isTooLong = query.length > MAX_QUERY_LENGTH;
  const hasQuery = [...query].length >= MIN_QUERY_LENGTH && !isTooLong;

  const barcode = parseBarcodeQuery(query) ?? undefined;
  const newProductParams: NewProductParams = {
    logDate,
    barcode,
    name: hasQuery && !barcode ? query : undefined,
    category: filter === 'skincare' ? filter : undefined,
  };
  const sharedProps = {
    filter,
    onOpen(product: Product) {
      Keyboard.dismiss();
      openProduct(product, { logDate });
    },
    onAddManually: () => navigation.navigate('AddProduct', newProductParams),
    onPhotographLabel: () => navigation.navigate('Capture', newProductParams),
  };

  function clearText(): void {
    setText('');
    inputRef.current?.focus();
  }

  return (
    <ScreenLayout
      title={logDate ? 'Add to your log' : 'Search'}
      onBack={logDate ? navigation.goBack : undefined}
      isScrollable={false}
    >
      <View style={styles.controls}>
        <TextField
          ref={inputRef}
          role="searchbox"
          label="Search products"
          isLabelHidden
          placeholder="Food, drink or skincare"
          value={text}
          onChangeText={setText}
          error={
            isTooLong
              ? `Search with up to ${MAX_QUERY_LENGTH} characters.`
              : undefined
          }
          autoFocus={!!logDate}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          leading={<Search size={20} color={colors.mutedText} />}
          trailing={
            text ? (
              <IconButton
                icon={CircleX}
                label="Clear search"
                variant="plain"
                onPress={clearText}
              />
            ) : null
          }
        />
        <SegmentedControl
          label="Category"
          options={filterOptions}
          value={filter}
          onChange={setFilter}
        />
      </View>
      {hasQuery ? (
        <SearchResults
          query={query}
          onClearFilter={() => setFilter('all')}
          {...sharedProps}
        />
      ) : (
        <SearchStart onSelectQuery={setText} {...sharedProps} />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
