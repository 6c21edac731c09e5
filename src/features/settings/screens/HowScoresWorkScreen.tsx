import CircleMinus from 'lucide-react-native/icons/circle-minus';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Microscope from 'lucide-react-native/icons/microscope';
import type { ReactElement } from 'react';
import { Footnote } from '../../../components/Footnote';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import {
  bandAppearances,
  flagCategoryAppearances,
} from '../../../components/scoreAppearance';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { SectionHeader } from '../../../components/SectionHeader';
import {
  FLAG_CATEGORIES,
  type FlagCategory,
  type ScoreBand,
} from '../../../domain/scoring/types';
import type { RootScreenProps } from '../../../navigation/routes';
import { type Topic, TopicList } from '../components/TopicList';

const bandRanges: [ScoreBand, string][] = [
  ['friendly', '80 to 100'],
  ['caution', '50 to 79'],
  ['trigger', '0 to 49'],
  ['unrated', 'We recognised under half of the ingredients'],
];

const ruleTopics: Topic[] = [
  {
    icon: CircleMinus,
    label: 'Every product starts at 100',
    text: 'Each ingredient with a known link to breakouts takes points away, once.',
  },
  {
    icon: ListOrdered,
    label: 'Order matters',
    text: 'Labels list the largest amounts first, so anything after the fifth ingredient counts half.',
  },
  {
    icon: Microscope,
    label: 'No evidence, no points',
    text: 'Soy, seed oils in food, parabens and mineral oil lose nothing. Acne treatments are shown as helpful.',
  },
];

const categoryTexts: Record<FlagCategory, string> = {
  igf1: 'Milk and whey raise IGF-1, a hormone that drives oil production. Food and drink only.',
  glycemic:
    'Added sugars and refined starches. A load of 11 to 19 a serving costs 10 points, and 20 or more costs 20. With no load, over 15\u00a0g of sugars per 100\u00a0g costs 10.',
  comedogenic:
    'Rated 0 to 5 for clogging pores, at 3 points a step. Skincare only.',
  hormonal: 'Hormones and steroids, such as DHEA or hydrocortisone.',
  inflammatory: 'Ingredients that studies link to inflammation or more spots.',
  irritant:
    'Fragrance, drying alcohol and others that can upset sensitive skin.',
};

const categoryTopics = FLAG_CATEGORIES.map(category => ({
  ...flagCategoryAppearances[category],
  text: categoryTexts[category],
}));

export function HowScoresWorkScreen({
  navigation,
}: RootScreenProps<'HowScoresWork'>): ReactElement {
  return (
    <ScreenLayout title="How scores work" onBack={navigation.goBack}>
      <RowGroup>
        {bandRanges.map(([band, range]) => {
          const { label, icon, tone } = bandAppearances[band];
          return (
            <ListRow
              key={band}
              title={label}
              subtitle={range}
              leading={<IconTile icon={icon} tone={tone} />}
            />
          );
        })}
      </RowGroup>
      <SectionHeader title="The rules" />
      <TopicList topics={ruleTopics} />
      <SectionHeader title="What we look for" />
      <TopicList topics={categoryTopics} />
      <Footnote>
        A score is a guide, not medical advice. If acne hurts, scars or gets you
        down, a doctor or pharmacist can help.
      </Footnote>
    </ScreenLayout>
  );
}
