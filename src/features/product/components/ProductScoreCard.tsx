import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatProductSubtitle } from '../../../components/ProductRow';
import { bandAppearances } from '../../../components/scoreAppearance';
import { ScoreRing } from '../../../components/ScoreRing';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import { TouchTarget } from '../../../components/TouchTarget';
import type { Product } from '../../../domain/products/product';
import {
  getDisplayScore,
  scoreProduct,
} from '../../../domain/products/scoreProduct';
import type { ScoreBand } from '../../../domain/scoring/types';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../../theme/dimensions';
import { toneColorNames } from '../../../theme/palette';
import { useLayoutConstraints } from '../../../theme/useLayoutConstraints';
import { useTheme } from '../../../theme/useTheme';

const MAX_HEADING_NAME_LENGTH = 32;

function BandPill({ band }: { band: ScoreBand }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { label, icon: Icon, tone } = bandAppearances[band];
  const { text, tint } = toneColorNames[tone];
  const { isNarrow } = useLayoutConstraints();
  // On a narrow screen the unrated label needs the icon's width to fit one line.
  const hasIcon = !(isNarrow && band === 'unrated');
  return (
    <View style={[styles.pill, { backgroundColor: colors[tint] }]}>
      {hasIcon && <Icon size={16} color={colors[text]} />}
      <ThemedText
        variant="secondary"
        weight="bold"
        color={text}
        maxFontSizeMultiplier={1.5}
        style={styles.shrinkable}
      >
        {label}
      </ThemedText>
    </View>
  );
}

function StrongCloggerLine({ count }: { count: number }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.cloggerLine}>
      <TriangleAlert size={16} color={colors.trigger} />
      <ThemedText
        variant="secondary"
        weight="medium"
        color="trigger"
        maxFontSizeMultiplier={1.5}
        style={styles.shrinkable}
      >
        {count === 1
          ? 'Contains a strong pore-clogger'
          : `Contains ${count} strong pore-cloggers`}
      </ThemedText>
    </View>
  );
}

interface ProductScoreCardProps {
  product: Product;
  /** Makes the name and category a button. */
  onEditDetails?(): void;
}

export function ProductScoreCard({
  product,
  onEditDetails,
}: ProductScoreCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isLargeText, isNarrow } = useLayoutConstraints();
  const result = scoreProduct(product);
  const subtitle = formatProductSubtitle(product);
  const isNameCompact =
    isNarrow || product.name.length > MAX_HEADING_NAME_LENGTH;

  const details = (
    <View style={styles.shrinkable}>
      <ThemedText variant="secondary" color="mutedText" numberOfLines={2}>
        {subtitle}
      </ThemedText>
      <View style={styles.nameLine}>
        <ThemedText
          role="heading"
          variant={isNameCompact ? 'section' : 'heading'}
          weight="bold"
          numberOfLines={isLargeText ? undefined : 3}
          style={styles.shrinkable}
        >
          {product.name}
        </ThemedText>
        {onEditDetails && (
          <View>
            <Pencil size={16} color={colors.accent} />
          </View>
        )}
      </View>
    </View>
  );

  return (
    <SurfaceCard tone={bandAppearances[result.band].tone} isPadded={false}>
      <View
        style={[
          styles.summary,
          isNarrow && styles.narrow,
          isLargeText && styles.stacked,
        ]}
      >
        <ScoreRing score={getDisplayScore(result)} size={isNarrow ? 80 : 108} />
        <View style={[styles.texts, !isLargeText && styles.besideRing]}>
          {onEditDetails ? (
            <TouchTarget
              label={`${product.name}, ${subtitle}, Change name or category`}
              onPress={onEditDetails}
              style={styles.detailsButton}
            >
              {details}
            </TouchTarget>
          ) : (
            details
          )}
          <BandPill band={result.band} />
        </View>
      </View>
      {result.strongCloggerCount > 0 && (
        <StrongCloggerLine count={result.strongCloggerCount} />
      )}
    </SurfaceCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  narrow: { gap: spacing.md },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  texts: { maxWidth: '100%', gap: spacing.sm },
  besideRing: { flex: 1 },
  shrinkable: { flexShrink: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  detailsButton: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.card,
  },
  cloggerLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.triggerTint,
  },
}));
