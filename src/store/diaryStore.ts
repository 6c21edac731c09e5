import { formatISO } from 'date-fns/formatISO';
import uuid from 'react-native-uuid';
import { z } from 'zod/v3';
import {
  getLocalMonth,
  listMonthDates,
  type LocalMonth,
} from '../domain/diary/calendar';
import {
  type DiaryDay,
  diaryDaySchema,
  EMPTY_DAY,
  type LogEntry,
  type Recipe,
  type SkinCheck,
} from '../domain/diary/diary';
import { getEntryKind } from '../domain/diary/entries';
import type { LocalDate } from '../domain/diary/localDate';
import {
  createTimestamp,
  getTimestampDate,
  type LocalTime,
  replaceTimestampTime,
  type Timestamp,
} from '../domain/diary/timestamp';
import type { Product } from '../domain/products/product';
import { getDisplayScore, scoreProduct } from '../domain/products/scoreProduct';
import { createRecipeStore } from './recipeStore';
import { createRecordStore, type RecordStore } from './recordStore';
import type { VersionedStorage } from './versionedStorage';

export interface EntryDraft {
  product: Product;
  time: LocalTime;
}

export interface EntryChanges {
  time: LocalTime;
  servings: number;
}

/** Every method that writes throws when the write fails. */
export interface DiaryStore {
  /** Keyed by local date. */
  days: RecordStore<DiaryDay>;
  /** Keyed by `<productId>:<sequence number>`. */
  recipes: RecordStore<Recipe>;
  getDay(date: LocalDate): DiaryDay;
  addEntry(product: Product, time: Date | Timestamp): LogEntry;
  /** Saves all of `drafts` or none. */
  addEntries(date: LocalDate, drafts: EntryDraft[]): LogEntry[];
  updateEntry(entry: LogEntry, changes: EntryChanges): void;
  deleteEntries(date: LocalDate, entryIds: string[]): void;
  /** Undoes the deletion of `entry`, with its original id, recipe and score. */
  restoreEntry(entry: LogEntry): void;
  updateSkinCheck(date: LocalDate, changes: Partial<SkinCheck>): void;
  hasProductEntries(productId: string): boolean;
  deleteProductEntries(productId: string): void;
  /** Makes past exposures to `previousProduct` follow `correctedProduct`. */
  correctRecipe(previousProduct: Product, correctedProduct: Product): void;
  reload(): void;
}

export function createDiaryStore(storage: VersionedStorage): DiaryStore {
  const days = createRecordStore(storage, 'day', diaryDaySchema);
  const recipes = createRecipeStore(storage);
  // The months in which each product was logged. A month is written before its
  // entry and outlives it, so a crash can leave an extra month but omit none.
  const monthIndex = createRecordStore(
    storage,
    'productMonths',
    z.array(z.string()),
  );

  const getDay = (date: LocalDate) => days.get(date) ?? EMPTY_DAY;

  function changeEntries(
    date: LocalDate,
    transform: (entries: LogEntry[]) => LogEntry[],
  ): void {
    const day = getDay(date);
    days.save(date, { ...day, entries: transform(day.entries) });
  }

  function isProductLogged(productId: string, date: LocalDate): boolean {
    return getDay(date).entries.some(entry => entry.productId === productId);
  }

  /** Reads the whole diary when the index of a logged product is missing. */
  function getProductMonths(productId: string): LocalMonth[] {
    const indexedMonths = monthIndex.get(productId);
    if (indexedMonths || recipes.getProductRecipeIds(productId).length === 0) {
      return indexedMonths ?? [];
    }
    const dates = days.getIds().filter(id => isProductLogged(productId, id));
    return [...new Set(dates.map(getLocalMonth))];
  }

  function getProductDates(productId: string): LocalDate[] {
    return getProductMonths(productId)
      .flatMap(listMonthDates)
      .filter(date => isProductLogged(productId, date));
  }

  function indexProduct(productId: string, date: LocalDate): void {
    const month = getLocalMonth(date);
    if (!monthIndex.get(productId)?.includes(month)) {
      const months = new Set([...getProductMonths(productId), month]);
      monthIndex.save(productId, [...months]);
    }
  }

  /** Saves the index and recipe that the entry needs, but not the entry. */
  function prepareEntry(product: Product, at: Timestamp): LogEntry {
    indexProduct(product.id, getTimestampDate(at));
    return {
      id: uuid.v4(),
      productId: product.id,
      recipeId: recipes.saveCurrentRecipe(product),
      kind: getEntryKind(product.category),
      at,
      servings: 1,
      scoreAtLog: getDisplayScore(scoreProduct(product)),
    };
  }

  return {
    days,
    recipes,
    getDay,
    addEntry(product, time) {
      const at = typeof time === 'string' ? time : formatISO(time);
      const entry = prepareEntry(product, at);
      changeEntries(getTimestampDate(at), entries => [...entries, entry]);
      return entry;
    },
    addEntries(date, drafts) {
      const newEntries = drafts.map(({ product, time }) =>
        prepareEntry(product, createTimestamp(date, time)),
      );
      changeEntries(date, entries => [...entries, ...newEntries]);
      return newEntries;
    },
    updateEntry({ id, at }, { time, servings }) {
      changeEntries(getTimestampDate(at), entries =>
        entries.map(entry =>
          entry.id === id
            ? { ...entry, servings, at: replaceTimestampTime(entry.at, time) }
            : entry,
        ),
      );
    },
    deleteEntries(date, entryIds) {
      changeEntries(date, entries =>
        entries.filter(entry => !entryIds.includes(entry.id)),
      );
    },
    restoreEntry(entry) {
      // The product or all data may have been deleted since the entry was.
      if (recipes.get(entry.recipeId)) {
        const date = getTimestampDate(entry.at);
        indexProduct(entry.productId, date);
        changeEntries(date, entries => [
          ...entries.filter(({ id }) => id !== entry.id),
          entry,
        ]);
      }
    },
    updateSkinCheck(date, changes) {
      const day = getDay(date);
      days.save(date, { ...day, skinCheck: { ...day.skinCheck, ...changes } });
    },
    hasProductEntries: productId =>
      getProductMonths(productId).some(month =>
        listMonthDates(month).some(date => isProductLogged(productId, date)),
      ),
    deleteProductEntries(productId) {
      for (const date of getProductDates(productId)) {
        changeEntries(date, entries =>
          entries.filter(entry => entry.productId !== productId),
        );
      }
      recipes.getProductRecipeIds(productId).reverse().forEach(recipes.remove);
      monthIndex.remove(productId);
    },
    correctRecipe(previousProduct, correctedProduct) {
      const recipeIds = recipes.replaceRecipe(
        previousProduct,
        correctedProduct,
      );
      const kind = getEntryKind(correctedProduct.category);
      if (kind === getEntryKind(previousProduct.category)) {
        return;
      }
      for (const date of getProductDates(previousProduct.id)) {
        changeEntries(date, entries =>
          entries.map(entry =>
            recipeIds.includes(entry.recipeId) ? { ...entry, kind } : entry,
          ),
        );
      }
    },
    reload() {
      monthIndex.reload();
      recipes.reload();
      days.reload();
    },
  };
}
