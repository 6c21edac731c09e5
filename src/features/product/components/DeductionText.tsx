import type { ReactElement } from 'react';
import { ThemedText } from '../../../components/ThemedText';
import { formatDeduction, getPointsTone } from '../flagPresentation';

export function DeductionText({ points }: { points: number }): ReactElement {
  return (
    <ThemedText
      weight="bold"
      color={getPointsTone(points)}
      isNumeric
      maxFontSizeMultiplier={1.4}
    >
      {formatDeduction(points)}
    </ThemedText>
  );
}
