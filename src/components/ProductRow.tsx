import type { ReactElement } from 'react';
import type { Product } from '../domain/products/product';
import { getDisplayScore, scoreProduct } from '../domain/products/scoreProduct';
import {
  appendIngredientPreview,
  DEFAULT_LABEL_NAME,
} from '../domain/products/unnamedLabel';
import { IconTile } from './IconTile';
import { ListRow, type ListRowProps } from './ListRow';
import {
  formatScoreLabel,
  productCategoryAppearances,
} from './scoreAppearance';
import { ScoreChip } from './ScoreChip';

interface ProductRowProps extends Pick<
  ListRowProps,
  'titleContent' | 'subtitle' | 'onPress'
> {
  product: Product;
}

function formatOrigin({ dataSource, source, name }: Product): string | null {
  if (dataSource === 'starter') {
    return 'Typical recipe';
  }
  // DEFAULT_LABEL_NAME already states the origin.
  return source === 'catalogue' || name === DEFAULT_LABEL_NAME
    ? null
    : 'Added by you';
}

/** Formats the brand or origin and the category, such as "Maren · Skincare". */
export function formatProductSubtitle(product: Product): string {
  return [
    product.brand ?? formatOrigin(product),
    productCategoryAppearances[product.category].label,
    product.override && 'Edited',
  ]
    .filter(Boolean)
    .join(' · ');
}

export function ProductRow({
  product,
  subtitle = formatProductSubtitle(product),
  ...rowProps
}: ProductRowProps): ReactElement {
  const result = scoreProduct(product);
  const score = getDisplayScore(result);
  const hasStrongClogger = result.strongCloggerCount > 0;
  return (
    <ListRow
      title={product.name}
      subtitle={appendIngredientPreview(subtitle, product)}
      decoration={
        <IconTile icon={productCategoryAppearances[product.category].icon} />
      }
      trailing={<ScoreChip score={score} hasStrongClogger={hasStrongClogger} />}
      accessibilityDetail={formatScoreLabel(score, hasStrongClogger)}
      {...rowProps}
    />
  );
}
