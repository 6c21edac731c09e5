import type { ReactElement } from 'react';
import type { Product } from '../domain/products/product';
import { getDisplayScore, scoreProduct } from '../domain/products/scoreProduct';
import { appendIngredientPreview } from '../domain/products/unnamedLabel';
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

/** Formats the brand or origin and the category, such as "Maren · Skincare". */
export function formatProductSubtitle(product: Product): string {
  const origin =
    product.dataSource === 'starter'
      ? 'Typical recipe'
      : product.source !== 'catalogue' && 'Added by you';
  return [
    product.brand ?? origin,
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
