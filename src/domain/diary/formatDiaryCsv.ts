import Papa from 'papaparse';
import type { Product } from '../products/product';
import type { DiaryDay, LogEntry, SkinCheck } from './diary';
import { sortEntries } from './entries';
import type { LocalDate } from './localDate';
import { isSkinCheckEmpty } from './skinCheck';
import { getTimestampOffset, getTimestampTime } from './timestamp';

const COLUMN_NAMES = [
  'Date',
  'Time',
  'Time zone',
  'Type',
  'Product',
  'Brand',
  'Category',
  'Servings',
  'Score',
  'Severity',
  'Cycle day',
  'Tags',
  'Note',
] as const;

type Row = Partial<
  Record<(typeof COLUMN_NAMES)[number], string | number | null>
>;

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';

// Papa Parse's default pattern misses multi-line cells, leading white space and
// the full-width operators that East Asian spreadsheets accept.
const FORMULA_PATTERN = /^[\t\r\n]|^\s*[=+\-@＝＋－＠]/;

function createEntryRow(
  date: LocalDate,
  entry: LogEntry,
  product: Product | undefined,
): Row {
  const isEaten = entry.kind === 'ate';
  return {
    Date: date,
    Time: getTimestampTime(entry.at),
    'Time zone': `UTC${getTimestampOffset(entry.at)}`,
    Type: isEaten ? 'Ate' : 'Applied',
    Product: product?.name ?? 'Unknown product',
    Brand: product?.brand,
    Category: product?.category,
    Servings: isEaten ? entry.servings : null,
    Score: entry.scoreAtLog,
  };
}

function createSkinCheckRow(date: LocalDate, skinCheck: SkinCheck): Row {
  return {
    Date: date,
    Type: 'Skin Check',
    Severity: skinCheck.severity,
    'Cycle day': skinCheck.cycleDay,
    Tags: skinCheck.tags.join('; '),
    Note: skinCheck.note,
  };
}

/**
 * Formats the diary as RFC 4180 CSV, oldest day first, with one row per entry
 * and per Skin Check. Text that could run as a formula gains an apostrophe.
 */
export function formatDiaryCsv(
  days: [LocalDate, DiaryDay][],
  getProduct: (id: string) => Product | undefined,
): string {
  const rows = [...days]
    .sort(([firstDate], [secondDate]) => (firstDate < secondDate ? -1 : 1))
    .flatMap(([date, { entries, skinCheck }]) => [
      ...sortEntries(entries).map(entry =>
        createEntryRow(date, entry, getProduct(entry.productId)),
      ),
      ...(isSkinCheckEmpty(skinCheck)
        ? []
        : [createSkinCheckRow(date, skinCheck)]),
    ])
    .map(row => COLUMN_NAMES.map(name => row[name]));
  const text = Papa.unparse<unknown[]>([[...COLUMN_NAMES], ...rows], {
    newline: LINE_BREAK,
    escapeFormulae: FORMULA_PATTERN,
  });
  return BYTE_ORDER_MARK + text + LINE_BREAK;
}
