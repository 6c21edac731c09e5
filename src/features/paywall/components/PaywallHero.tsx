import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { getScoreAppearance } from '../../../components/scoreAppearance';
import { ScoreRing } from '../../../components/ScoreRing';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { spacing } from '../../../theme/dimensions';
import { toneColorNames } from '../../../theme/palette';

interface ExampleCardProps {
  name: string;
  score: number;
  style: StyleProp<ViewStyle>;
}

function ExampleCard({ name, score, style }: ExampleCardProps): ReactElement {
  const styles = useStyles();
  const { label, tone } = getScoreAppearance(score);
  return (
    <SurfaceCard style={[styles.card, style]}>
      <ScoreRing score={score} size={54} />
      <View>
        <ThemedText weight="semibold" maxFontSizeMultiplier={1}>
          {name}
        </ThemedText>
        <ThemedText
          variant="secondary"
          color={toneColorNames[tone].text}
          maxFontSizeMultiplier={1}
        >
          {label}
        </ThemedText>
      </View>
    </SurfaceCard>
  );
}

/** An illustration, hidden from screen readers. */
export function PaywallHero(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.hero}>
      <ExampleCard name="Protein shake" score={36} style={styles.backCard} />
      <ExampleCard name="Gel moisturiser" score={94} style={styles.frontCard} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  hero: { paddingHorizontal: spacing.md, marginBottom: spacing.xs },
  card: {
    width: 250,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: spacing.md,
    overflow: 'visible',
    boxShadow: `0 10px 24px ${colors.shadow}`,
  },
  backCard: { transform: [{ rotate: '-3deg' }] },
  frontCard: {
    alignSelf: 'flex-end',
    marginTop: -10,
    transform: [{ rotate: '2deg' }],
  },
}));
