import { useNavigation } from '@react-navigation/native';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark } from '../../../components/BrandMark';
import { GradientFill } from '../../../components/GradientFill';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { useBottomInset } from '../../../components/tabBarGeometry';
import { ThemedText } from '../../../components/ThemedText';
import { useSubscription } from '../../../hooks/useSubscription';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { sizes, spacing } from '../../../theme/dimensions';
import { useLayoutConstraints } from '../../../theme/useLayoutConstraints';
import { useTheme } from '../../../theme/useTheme';
import { PaywallHero } from '../components/PaywallHero';
import { PaywallLinks } from '../components/PaywallLinks';
import { PaywallNotice } from '../components/PaywallNotice';
import { PlanPicker } from '../components/PlanPicker';

// Below this window height the illustration would push the plans off screen.
const MIN_HEIGHT_WITH_HERO = 760;

const valuePoints = [
  { icon: ScanLine, text: 'Score any food or skincare label' },
  { icon: Sparkles, text: 'See only the ingredients that matter' },
  { icon: ChartSpline, text: 'Learn your own triggers, anonymously' },
];

export function PaywallScreen(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { height, fontScale } = useWindowDimensions();
  const { isShort } = useLayoutConstraints();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const { hasSubscribed } = useSubscription();
  const scrollRef = useRef<ScrollView>(null);
  const [notice, setNotice] = useState<string | null>(null);
  const isPushed = hasSubscribed && navigation.getState()?.type === 'stack';
  // On a short screen the tab bar takes the height of the brand row.
  const hasBrandRow = !hasSubscribed || isPushed || !isShort;

  return (
    <View style={[styles.screen, { paddingTop: topInset }]}>
      <GradientFill color={colors.accentTint} direction="vertical" />
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
      >
        {hasBrandRow && (
          <View style={styles.brand}>
            {isPushed && (
              <View style={styles.backButton}>
                <IconButton
                  icon={ChevronLeft}
                  label="Back"
                  onPress={navigation.goBack}
                />
              </View>
            )}
            <BrandMark size={28} color={colors.accent} />
            <ThemedText
              variant="section"
              weight="bold"
              maxFontSizeMultiplier={1.3}
            >
              Porelight
            </ThemedText>
          </View>
        )}
        {!hasSubscribed && height / fontScale >= MIN_HEIGHT_WITH_HERO && (
          <PaywallHero />
        )}
        <View style={[styles.introduction, !hasBrandRow && styles.topmost]}>
          <ThemedText
            role="heading"
            variant="title"
            isCentered
            style={styles.headline}
          >
            {hasSubscribed
              ? 'Pick up where\nyou left off'
              : 'Find what’s behind\nyour breakouts'}
          </ThemedText>
          {hasSubscribed && (
            <ThemedText variant="secondary" color="mutedText" isCentered>
              Your access has ended. Your log is safe on this phone, and you can
              export or delete it in Settings.
            </ThemedText>
          )}
        </View>
        {!(hasSubscribed && isShort) && (
          <View style={[styles.valuePoints, !isShort && styles.inset]}>
            {valuePoints.map(({ icon, text }) => (
              <View key={text} style={styles.valuePoint}>
                <IconTile icon={icon} tone="accent" isSmall />
                <ThemedText
                  variant={isShort ? 'secondary' : 'body'}
                  style={styles.valueText}
                >
                  {text}
                </ThemedText>
              </View>
            ))}
          </View>
        )}
        <View>
          <PlanPicker onNoticeChange={setNotice} />
          {notice && (
            <PaywallNotice
              message={notice}
              onLayout={() => scrollRef.current?.scrollToEnd()}
            />
          )}
          <PaywallLinks onNoticeChange={setNotice} />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  brand: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  backButton: { position: 'absolute', left: 0 },
  introduction: { gap: spacing.sm },
  topmost: { paddingTop: spacing.lg },
  headline: { fontSize: 28, lineHeight: 33 },
  valuePoints: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.md },
  valuePoint: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  valueText: { flex: 1 },
}));
