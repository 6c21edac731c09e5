import type { SkinCheck } from '../../src/domain/diary/diary';
import {
  addLocalDays,
  formatLocalDate,
} from '../../src/domain/diary/localDate';
import { POOR_SLEEP_TAG, STRESS_TAG } from '../../src/domain/diary/severity';
import type { LocalTime } from '../../src/domain/diary/timestamp';
import type { Stores } from '../../src/store/createStores';
import type { ProductDraft } from '../../src/store/productStore';
import { diaryDrafts } from './diaryProducts';
import type { Scenario } from './scenario';

const { oats, shake, soup, salmon, cleanser, moisturiser, balm } = diaryDrafts;

/** Starting with yesterday. */
const PAST_SEVERITIES = [1, null, 3, 4, 1, 0];

function addDay(
  { diary, products }: Stores,
  daysAgo: number,
  draftsByTime: Record<LocalTime, ProductDraft>,
  skinCheck: Partial<SkinCheck>,
): void {
  const date = addLocalDays(formatLocalDate(new Date()), -daysAgo);
  diary.addEntries(
    date,
    Object.entries(draftsByTime).map(([time, draft]) => ({
      time,
      product:
        products.records.getAll().find(({ name }) => name === draft.name) ??
        products.createProduct(draft),
    })),
  );
  diary.updateSkinCheck(date, skinCheck);
}

export const logScenarios: Record<string, Scenario> = {
  'log-past-week': ({ stores }) =>
    PAST_SEVERITIES.forEach((severity, index) =>
      addDay(
        stores,
        index + 1,
        {
          '07:40': cleanser,
          '07:45': moisturiser,
          '08:10': oats,
          '12:50': soup,
          '15:30': shake,
          '19:15': salmon,
        },
        { severity, cycleDay: index === 2 ? 21 : null },
      ),
    ),
  'log-today': ({ stores }) =>
    addDay(
      stores,
      0,
      { '07:40': cleanser, '08:10': oats, '13:25': shake },
      { severity: 2, cycleDay: 24 },
    ),
  'log-long-text': ({ stores }) =>
    addDay(
      stores,
      0,
      {
        '12:30': {
          ...soup,
          name: 'Grandma’s slow-cooked Sunday stew with herb dumplings',
          ingredients: ['Secret spice mix', 'Leftovers'],
        },
        '22:40': balm,
      },
      {
        severity: 4,
        tags: [STRESS_TAG, POOR_SLEEP_TAG, 'Travel', 'New pillowcase'],
        note: 'Two tender spots along the jaw, and the forehead is calmer. '.repeat(
          7,
        ),
      },
    ),
};
