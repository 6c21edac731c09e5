import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import sources from '../../../../dictionary/sources.json';
import { Footnote } from '../../../components/Footnote';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { SectionHeader } from '../../../components/SectionHeader';
import {
  OPEN_BEAUTY_FACTS,
  OPEN_DATABASE_LICENSE,
  OPEN_FOOD_FACTS,
  USDA,
} from '../../../domain/products/dataSources';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import type { RootScreenProps } from '../../../navigation/routes';
import { useTheme } from '../../../theme/useTheme';

interface Credit {
  label: string;
  subtitle?: string;
  url: string | null;
}

const ODBL_CREDIT = '© its contributors, under the Open Database License';

const productCredits: Credit[] = [
  { ...OPEN_FOOD_FACTS, subtitle: ODBL_CREDIT },
  { ...OPEN_BEAUTY_FACTS, subtitle: ODBL_CREDIT },
  { ...USDA, subtitle: 'Public domain' },
  { ...OPEN_DATABASE_LICENSE, subtitle: 'Version 1.0' },
  {
    label: 'Typical recipes',
    subtitle:
      'Written for Porelight, with glycemic values from Foster-Powell et al. 2002 and Atkinson et al. 2008',
    url: null,
  },
];

// A source's title has the form "<authors and year>, <journal>".
const researchCredits: Credit[] = Object.values(sources)
  .map(({ title, url }) => {
    const [authors = title, ...journal] = title.split(', ');
    return { label: authors, subtitle: journal.join(', '), url };
  })
  .sort((first, second) => (first.label < second.label ? -1 : 1));

function CreditList({ credits }: { credits: Credit[] }): ReactElement {
  const { colors } = useTheme();
  const openUrl = useOpenUrl();
  return (
    <RowGroup>
      {credits.map(({ label, subtitle, url }) => (
        <ListRow
          key={label + subtitle}
          title={label}
          subtitle={subtitle}
          trailing={
            url ? <ExternalLink size={18} color={colors.mutedText} /> : null
          }
          onPress={url ? () => openUrl(url) : undefined}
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
      <Footnote>
        Recipes change. If the pack differs, trust the pack and edit the
        ingredients.
      </Footnote>
      <SectionHeader title="Research behind the scores" />
      <CreditList credits={researchCredits} />
    </ScreenLayout>
  );
}
