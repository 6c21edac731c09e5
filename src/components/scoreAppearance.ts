import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Droplet from 'lucide-react-native/icons/droplet';
import Flame from 'lucide-react-native/icons/flame';
import Milk from 'lucide-react-native/icons/milk';
import SoapDispenserDroplet from 'lucide-react-native/icons/soap-dispenser-droplet';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Utensils from 'lucide-react-native/icons/utensils';
import Zap from 'lucide-react-native/icons/zap';
import { getScoreBand } from '../domain/scoring/scoreBands';
import type {
  FlagCategory,
  ProductCategory,
  ScoreBand,
} from '../domain/scoring/types';
import type { Tone } from '../theme/palette';

interface Appearance {
  label: string;
  icon: LucideIcon;
}

type BandAppearance = Appearance & { tone: Tone };

export const bandAppearances: Record<ScoreBand, BandAppearance> = {
  friendly: { label: 'Skin-friendly', icon: CircleCheck, tone: 'friendly' },
  caution: { label: 'Caution', icon: CircleAlert, tone: 'caution' },
  trigger: { label: 'Likely trigger', icon: TriangleAlert, tone: 'trigger' },
  unrated: {
    label: 'Not enough to go on',
    icon: CircleQuestionMark,
    tone: 'neutral',
  },
};

export const productCategoryAppearances: Record<ProductCategory, Appearance> = {
  food: { label: 'Food', icon: Utensils },
  drink: { label: 'Drink', icon: CupSoda },
  skincare: { label: 'Skincare', icon: SoapDispenserDroplet },
};

export const flagCategoryAppearances: Record<
  FlagCategory,
  Appearance & { tagLabel: string }
> = {
  igf1: { label: 'IGF-1 / dairy', tagLabel: 'IGF-1 / dairy', icon: Milk },
  glycemic: { label: 'Glycemic load', tagLabel: 'Glycemic', icon: TrendingUp },
  comedogenic: {
    label: 'Comedogenic oils',
    tagLabel: 'Comedogenic',
    icon: Droplet,
  },
  hormonal: {
    label: 'Hormonal triggers',
    tagLabel: 'Hormonal',
    icon: Activity,
  },
  inflammatory: {
    label: 'Inflammatory',
    tagLabel: 'Inflammatory',
    icon: Flame,
  },
  irritant: { label: 'Irritants', tagLabel: 'Irritant', icon: Zap },
};

/** A null `score` is an unrated product. */
export function getScoreAppearance(score: number | null): BandAppearance {
  return bandAppearances[score === null ? 'unrated' : getScoreBand(score)];
}

/** Formats a score for screen readers. */
export function formatScoreLabel(
  score: number | null,
  hasStrongClogger = false,
): string {
  const { label } = getScoreAppearance(score);
  const scoreLabel =
    score === null ? label : `Score ${score} out of 100, ${label}`;
  return hasStrongClogger
    ? `${scoreLabel}, Contains a strong pore-clogger`
    : scoreLabel;
}
