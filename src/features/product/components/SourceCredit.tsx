import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ThemedText } from '../../../components/ThemedText';
import { showToast } from '../../../components/ToastHost';
import type { Product } from '../../../domain/products/product';
import { useServices } from '../../../hooks/useServices';
import { spacing } from '../../../theme/dimensions';

interface Link {
  label: string;
  url: string;
}

type CreditPart = string | Link;

function createOpenDatabaseCredit(source: Link): CreditPart[] {
  const licence = {
    label: 'Open Database License',
    url: 'https://opendatacommons.org/licenses/odbl/1-0/',
  };
  return ['Data from ', source, ', under the ', licence, '.'];
}

const creditsByDataSource: Record<string, CreditPart[] | undefined> = {
  open_food_facts: createOpenDatabaseCredit({
    label: 'Open Food Facts',
    url: 'https://world.openfoodfacts.org',
  }),
  open_beauty_facts: createOpenDatabaseCredit({
    label: 'Open Beauty Facts',
    url: 'https://world.openbeautyfacts.org',
  }),
  usda: [
    'Public domain data from ',
    { label: 'USDA FoodData Central', url: 'https://fdc.nal.usda.gov' },
    '.',
  ],
  starter: ['A typical recipe. Brands vary, so scan yours for its own score.'],
};

function getCreditParts(product: Product): CreditPart[] {
  if (product.dataSource === null) {
    return ['Added by you. Only you can see it.'];
  }
  const credit = creditsByDataSource[product.dataSource] ?? [
    'From the Porelight catalogue.',
  ];
  return product.override
    ? [...credit, ' Scored with your edits, which only you can see.']
    : credit;
}

export function SourceCredit({ product }: { product: Product }): ReactElement {
  const { systemLinks } = useServices().platform;
  const openLink = ({ url }: Link) =>
    systemLinks.openUrl(url).catch(() => showToast(`Couldn’t open ${url}`));
  return (
    <ThemedText variant="caption" color="mutedText" style={styles.credit}>
      {getCreditParts(product).map(part =>
        typeof part === 'string' ? (
          part
        ) : (
          <ThemedText
            key={part.url}
            role="link"
            variant="caption"
            color="accent"
            onPress={() => openLink(part)}
            style={styles.link}
          >
            {part.label}
          </ThemedText>
        ),
      )}{' '}
      Scores are a guide, not medical advice.
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  credit: { paddingHorizontal: spacing.sm },
  link: { textDecorationLine: 'underline' },
});
