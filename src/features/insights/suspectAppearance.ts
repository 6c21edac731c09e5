import type { LucideIcon } from 'lucide-react-native';
import {
  flagCategoryAppearances,
  productCategoryAppearances,
} from '../../components/scoreAppearance';
import type { Factor } from '../../domain/triggers/factors';
import type { Suspect } from '../../domain/triggers/findSuspects';
import type { Confidence } from '../../domain/triggers/rankTriggers';
import type { Tone } from '../../theme/palette';

/** A category takes the title that it has in Full Breakdown. */
export function getFactorTitle({ kind, flagCategory, name }: Factor): string {
  return kind === 'category' && flagCategory
    ? flagCategoryAppearances[flagCategory].label
    : name;
}

export function getFactorIcon({ kind, flagCategory }: Factor): LucideIcon {
  return flagCategory
    ? flagCategoryAppearances[flagCategory].icon
    : productCategoryAppearances[kind === 'applied' ? 'skincare' : 'food'].icon;
}

export function getMarkAppearance({ isSignificant }: Suspect): {
  label: string;
  tone: Tone;
} {
  return isSignificant
    ? { label: 'Stands out', tone: 'trigger' }
    : { label: 'Could be chance', tone: 'neutral' };
}

const CONFIDENCE_LABELS: Record<Confidence, string> = {
  low: 'Low confidence',
  medium: 'Medium confidence',
  high: 'High confidence',
};

/** `isStacked` puts the exposure count and the confidence on separate lines. */
export function formatEvidence(
  { exposureCount, confidence }: Suspect,
  isStacked: boolean,
): string {
  const separator = isStacked ? '\n' : ' · ';
  return `${exposureCount} exposures${separator}${CONFIDENCE_LABELS[confidence]}`;
}
