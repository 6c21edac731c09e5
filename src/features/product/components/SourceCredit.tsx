import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Footnote } from '../../../components/Footnote';
import { ThemedText } from '../../../components/ThemedText';
import {
  OPEN_BEAUTY_FACTS,
  OPEN_DATABASE_LICENSE,
  OPEN_FOOD_FACTS,
  type SourceLink,
  USDA,
} from '../../../domain/products/dataSources';
import type { Product } from '../../../domain/products/product';
import { useOpenUrl } from '../../../hooks/useOpenUrl';

type CreditPart = string | SourceLink;

function createOpenDatabaseCredit(source: SourceLink): CreditPart[] {
  return ['Data from ', source, ', under the ', OPEN_DATABASE_LICENSE, '.'];
}

const creditsByDataSource: Record<string, CreditPart[] | undefined> = {
  open_food_facts: createOpenDatabaseCredit(OPEN_FOOD_FACTS),
  open_beauty_facts: createOpenDatabaseCredit(OPEN_BEAUTY_FACTS),
  usda: ['Public domain data from ', USDA, '.'],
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
  const openUrl = useOpenUrl();
  return (
    <Footnote>
      {getCreditParts(product).map(part =>
        typeof part === 'string' ? (
          part
        ) : (
          <ThemedText
            key={part.url}
            role="link"
            variant="caption"
            color="accent"
            onPress={() => openUrl(part.url)}
            style={styles.link}
          >
            {part.label}
          </ThemedText>
        ),
      )}{' '}
      Scores are a guide, not medical advice.
    </Footnote>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
