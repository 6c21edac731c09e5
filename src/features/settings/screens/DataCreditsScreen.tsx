import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import sources from '../../../../dictionary/sources.json';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { SectionHeader } from '../../../components/SectionHeader';
import { ThemedText } from '../../../components/ThemedText';
import { useServices } from '../../../hooks/useServices';
import type { RootScreenProps } from '../../../navigation/routes';
import { useTheme } from '../../../theme/useTheme';

interface Credit {
  title: string;
  subtitle?: string;
  url: string | null;
}

const ODBL_CREDIT = '© its contributors, under the Open Database License';

const productCredits: Credit[] = [
  {
    title: 'Open Food Facts',
    subtitle: ODBL_CREDIT,
    url: 'https://world.openfoodfacts.org',
  },
  {
    title: 'Open Beauty Facts',
    subtitle: ODBL_CREDIT,
    url: 'https://world.openbeautyfacts.org',
  },
  {
    title: 'USDA FoodData Central',
    subtitle: 'Public domain',
    url: 'https://fdc.nal.usda.gov',
  },
  {
    title: 'Open Database License',
    subtitle: 'Version 1.0',
    url: 'https://opendatacommons.org/licenses/odbl/1-0/',
  },
  {
    title: 'Typical recipes',
    subtitle:
      'Written for Porelight, with glycemic values from Foster-Powell et al. 2002 and Atkinson et al. 2008',
    url: null,
  },
];

// A source's title has the form "<authors and year>, <journal>".
const researchCredits: Credit[] = Object.values(sources)
  .map(({ title, url }) => {
    const [authors = title, ...journal] = title.split(', ');
    return { title: authors, subtitle: journal.join(', '), url };
  })
  .sort((first, second) => (first.title < second.title ? -1 : 1));

function CreditList({ credits }: { credits: Credit[] }): ReactElement {
  const { colors } = useTheme();
  const { systemLinks } = useServices().platform;
  return (
    <RowGroup>
      {credits.map(({ title, subtitle, url }) => (
        <ListRow
          key={title + subtitle}
          title={title}
          subtitle={subtitle}
          trailing={
            url ? <ExternalLink size={18} color={colors.mutedText} /> : null
          }
          onPress={url ? () => systemLinks.openUrl(url) : undefined}
        />
      ))}
    </RowGroup>
  );
}

export function DataCreditsScreen({
  navigation,
}: RootScreenProps<'DataCredits'>): ReactElement {
  return (
    <ScreenLayout title="Data credits" onBack={navigation.goBack}>
      <SectionHeader title="Products" />
      <CreditList credits={productCredits} />
      <ThemedText variant="caption" color="mutedText" isCentered>
        Recipes change. If the pack differs, trust the pack and edit the
        ingredients.
      </ThemedText>
      <SectionHeader title="Research behind the scores" />
      <CreditList credits={researchCredits} />
    </ScreenLayout>
  );
}
