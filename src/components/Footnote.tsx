import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/dimensions';
import { ThemedText } from './ThemedText';

export function Footnote({ children }: { children: ReactNode }): ReactElement {
  return (
    <ThemedText variant="caption" color="mutedText" style={styles.footnote}>
      {children}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.sm, marginTop: -spacing.xxs },
});
