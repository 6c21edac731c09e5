import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { getSeverityTone } from '../../../components/severityAppearance';
import { ThemedText } from '../../../components/ThemedText';
import type { Exposure } from '../../../domain/triggers/describeSuspect';
import { radii, spacing } from '../../../theme/dimensions';
import { toneColorNames } from '../../../theme/palette';
import { useTheme } from '../../../theme/useTheme';
import { formatList, formatWeekdayDate, NO_VALUE } from '../insightsText';

function SeverityChip({ severity }: { severity: number | null }): ReactElement {
  const { colors } = useTheme();
  const { text, tint } = toneColorNames[getSeverityTone(severity)];
  return (
    <View style={[styles.chip, { backgroundColor: colors[tint] }]}>
      <ThemedText
        variant="secondary"
        weight="bold"
        color={text}
        isNumeric
        maxFontSizeMultiplier={1.4}
      >
        {severity ?? NO_VALUE}
      </ThemedText>
    </View>
  );
}

interface ExposureRowProps {
  exposure: Exposure;
  onPress(): void;
}

export function ExposureRow({
  exposure: { date, followingSeverities },
  onPress,
}: ExposureRowProps): ReactElement {
  const severityTexts = followingSeverities.map(
    severity => severity?.toString() ?? 'no Skin Check',
  );
  return (
    <ListRow
      title={formatWeekdayDate(date)}
      trailing={
        <View style={styles.chips}>
          {followingSeverities.map((severity, index) => (
            <SeverityChip key={index} severity={severity} />
          ))}
        </View>
      }
      accessibilityDetail={`Severity on the next two days: ${formatList(severityTexts)}`}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: 6 },
  chip: {
    minWidth: 36,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
});
