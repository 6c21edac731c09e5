import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { RowGroup } from '../../../components/RowGroup';
import { ThemedText } from '../../../components/ThemedText';
import { spacing } from '../../../theme/dimensions';

export interface Topic {
  icon: LucideIcon;
  label: string;
  text: string;
}

export function TopicList({ topics }: { topics: Topic[] }): ReactElement {
  return (
    <RowGroup>
      {topics.map(({ icon, label, text }) => (
        <View key={label} style={styles.topic}>
          <IconTile icon={icon} tone="accent" isSmall />
          <View style={styles.texts}>
            <ThemedText role="heading" weight="semibold">
              {label}
            </ThemedText>
            <ThemedText variant="secondary" color="mutedText">
              {text}
            </ThemedText>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  topic: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
