import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/dimensions';
import { ThemedText } from './ThemedText';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: ReactNode;
}

export function SectionHeader({
  title,
  detail,
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <ThemedText
        role="heading"
        variant="section"
        weight="bold"
        style={styles.title}
      >
        {title}
      </ThemedText>
      {detail ? (
        <ThemedText variant="secondary" color="mutedText">
          {detail}
        </ThemedText>
      ) : null}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
  },
  title: { flexShrink: 1 },
});
