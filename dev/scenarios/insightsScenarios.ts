import {
  addLocalDays,
  formatLocalDate,
  type LocalDate,
} from '../../src/domain/diary/localDate';
import { POOR_SLEEP_TAG, STRESS_TAG } from '../../src/domain/diary/severity';
import {
  createTimestamp,
  type LocalTime,
} from '../../src/domain/diary/timestamp';
import type { Product } from '../../src/domain/products/product';
import type { Stores } from '../../src/store/createStores';
import { diaryDrafts, type DiaryProductName } from './diaryProducts';
import type { Scenario } from './scenario';

const CYCLE_LENGTH = 28;
const TODAY_CYCLE_DAY = 24;

const LOG_TIMES: Record<DiaryProductName, LocalTime> = {
  cleanser: '07:40',
  moisturiser: '07:45',
  oats: '08:10',
  eggs: '08:20',
  flakes: '08:05',
  latte: '10:30',
  soup: '12:50',
  salad: '13:05',
  shake: '13:25',
  cola: '15:40',
  salmon: '19:15',
  noodles: '19:30',
  pizza: '19:45',
  chocolate: '20:30',
  iceCream: '21:00',
  balm: '22:40',
};

type DayRow = [
  severity: number | null,
  products: DiaryProductName[],
  tags?: string[],
];

/** Oldest first. Skin flares after dairy, and a little under stress. */
const MONTH_ROWS: DayRow[] = [
  [3, ['oats', 'soup', 'salmon']],
  [2, ['eggs', 'salad', 'noodles', 'chocolate']],
  [2, ['oats', 'shake', 'salmon', 'balm']],
  [4, ['flakes', 'soup', 'noodles']],
  [3, ['oats', 'salad', 'salmon'], [POOR_SLEEP_TAG]],
  [2, ['eggs', 'soup', 'cola', 'noodles']],
  [1, ['oats', 'salad', 'salmon']],
  [1, ['flakes', 'latte', 'cola', 'pizza']],
  [4, ['oats', 'soup', 'noodles', 'balm'], [STRESS_TAG]],
  [3, ['eggs', 'salad', 'salmon']],
  [2, ['oats', 'soup', 'noodles', 'chocolate'], [STRESS_TAG]],
  [1, ['oats', 'salad', 'salmon']],
  [1, ['eggs', 'soup', 'noodles', 'iceCream']],
  [3, ['oats', 'salad', 'salmon']],
  [3, ['flakes', 'soup', 'noodles', 'balm']],
  [1, ['oats', 'salad', 'cola', 'salmon'], [POOR_SLEEP_TAG]],
  [null, []],
  [0, ['eggs', 'soup', 'salmon']],
  [1, ['oats', 'latte', 'salad', 'noodles', 'chocolate']],
  [3, ['oats', 'soup', 'salmon']],
  [4, ['eggs', 'salad', 'noodles'], [STRESS_TAG, POOR_SLEEP_TAG]],
  [2, ['flakes', 'soup', 'salmon', 'chocolate'], [STRESS_TAG]],
  [1, ['oats', 'salad', 'noodles']],
  [1, ['oats', 'soup', 'salmon', 'balm']],
  [1, ['eggs', 'salad', 'cola', 'pizza']],
  [4, ['oats', 'salad', 'salmon'], [POOR_SLEEP_TAG]],
  [3, ['oats', 'soup', 'noodles']],
  [2, ['eggs', 'salad', 'salmon']],
  [2, ['oats', 'soup', 'noodles']],
  [2, ['oats', 'shake']],
];

/** Writes `rows` to the days that end `endDaysAgo` days before today. */
function writeRows(
  stores: Stores,
  rows: DayRow[],
  endDaysAgo = 0,
): LocalDate[] {
  const today = formatLocalDate(new Date());
  const products: Partial<Record<DiaryProductName, Product>> = {};
  return rows.map(([severity, productNames, tags = []], index) => {
    const date = addLocalDays(today, index + 1 - rows.length - endDaysAgo);
    for (const name of productNames) {
      const product = (products[name] ??= stores.products.createProduct(
        diaryDrafts[name],
      ));
      stores.products.recordView(product);
      stores.diary.addEntry(product, createTimestamp(date, LOG_TIMES[name]));
    }
    stores.diary.updateSkinCheck(date, { severity, tags });
    return date;
  });
}

function writeMonth(stores: Stores, endDaysAgo = 0): void {
  const rows = MONTH_ROWS.map(([severity, products, tags]): DayRow => [
    severity,
    severity === null ? [] : ['cleanser', 'moisturiser', ...products],
    tags,
  ]);
  writeRows(stores, rows, endDaysAgo)
    .reverse()
    .forEach((date, daysBeforeEnd) => {
      const cycleDay =
        ((TODAY_CYCLE_DAY - 1 - daysBeforeEnd + CYCLE_LENGTH) % CYCLE_LENGTH) +
        1;
      if (stores.diary.getDay(date).skinCheck.severity !== null) {
        stores.diary.updateSkinCheck(date, { cycleDay });
      }
    });
}

/** Dairy on 4 of 14 days, with severity 4 on the day after and 1 otherwise. */
function createDairyRows(): DayRow[] {
  const dairyIndexes = [1, 4, 8, 11];
  return Array.from({ length: 14 }, (_, index) => [
    dairyIndexes.includes(index - 1) ? 4 : 1,
    dairyIndexes.includes(index) ? ['oats', 'latte'] : ['oats'],
  ]);
}

export const insightsScenarios: Record<string, Scenario> = {
  diary: ({ stores }) => writeMonth(stores),
  'diary-lapsed': ({ stores }) => writeMonth(stores, 40),
  'four-skin-checks': ({ stores }) =>
    writeRows(stores, MONTH_ROWS.slice(0, 4), 1),
  'six-skin-checks': ({ stores }) => writeRows(stores, MONTH_ROWS.slice(0, 6)),
  'dairy-fortnight': ({ stores }) => writeRows(stores, createDairyRows()),
  'no-suspects': ({ stores }) =>
    writeRows(
      stores,
      [1, 2, 1, 1, 0, 1, 2, 2, 1, 1].map((severity, index) => [
        severity,
        ['cleanser', 'oats', index % 2 === 0 ? 'soup' : 'salmon'],
      ]),
    ),
};
