import { formatISO } from 'date-fns/formatISO';
import uuid from 'react-native-uuid';
import {
  type DiaryDay,
  diaryDaySchema,
  EMPTY_DAY,
  type LogEntry,
  type Recipe,
  recipeSchema,
  type SkinCheck,
} from '../domain/diary/diary';
import type { LocalDate } from '../domain/diary/localDate';
import { getTimestampDate, type Timestamp } from '../domain/diary/timestamp';
import { getIngredients, type Product } from '../domain/products/product';
import { getDisplayScore, scoreProduct } from '../domain/products/scoreProduct';
import { createRecordStore, type RecordStore } from './recordStore';
import type { VersionedStorage } from './versionedStorage';

export interface DiaryStore {
  /** Keyed by local date. */
  days: RecordStore<DiaryDay>;
  /** Keyed by `<productId>:<sequence number>`. */
  recipes: RecordStore<Recipe>;
  getDay(date: LocalDate): DiaryDay;
  addEntry(product: Product, time: Date | Timestamp): LogEntry;
  updateSkinCheck(date: LocalDate, changes: Partial<SkinCheck>): void;
  hasProductEntries(productId: string): boolean;
  deleteProductEntries(productId: string): void;
  /** Makes past exposures to `previousProduct` follow `correctedProduct`. */
  correctRecipe(previousProduct: Product, correctedProduct: Product): void;
  reload(): void;
}

function createRecipe(product: Product): Recipe {
  const { category, glycemicLoad, sugars_g } = product;
  return {
    category,
    ingredients: getIngredients(product),
    glycemicLoad,
    sugars_g,
  };
}

export function createDiaryStore(storage: VersionedStorage): DiaryStore {
  const days = createRecordStore(storage, 'day', diaryDaySchema);
  const recipes = createRecordStore(storage, 'recipe', recipeSchema);

  const getDay = (date: LocalDate) => days.get(date) ?? EMPTY_DAY;

  function getRecipeIds(productId: string): string[] {
    const recipeIds: string[] = [];
    while (recipes.get(`${productId}:${recipeIds.length}`)) {
      recipeIds.push(`${productId}:${recipeIds.length}`);
    }
    return recipeIds;
  }

  function findMatchingRecipeIds(product: Product): string[] {
    const recipeText = JSON.stringify(createRecipe(product));
    return getRecipeIds(product.id).filter(
      id => JSON.stringify(recipes.get(id)) === recipeText,
    );
  }

  function saveRecipe(product: Product): string {
    const recipeId = `${product.id}:${getRecipeIds(product.id).length}`;
    recipes.save(recipeId, createRecipe(product));
    return recipeId;
  }

  function isProductLogged(productId: string, date: LocalDate): boolean {
    return getDay(date).entries.some(entry => entry.productId === productId);
  }

  return {
    days,
    recipes,
    getDay,
    addEntry(product, time) {
      const at = typeof time === 'string' ? time : formatISO(time);
      const entry: LogEntry = {
        id: uuid.v4(),
        productId: product.id,
        recipeId: findMatchingRecipeIds(product)[0] ?? saveRecipe(product),
        kind: product.category === 'skincare' ? 'applied' : 'ate',
        at,
        servings: 1,
        scoreAtLog: getDisplayScore(scoreProduct(product)),
      };
      const date = getTimestampDate(at);
      const day = getDay(date);
      days.save(date, { ...day, entries: [...day.entries, entry] });
      return entry;
    },
    updateSkinCheck(date, changes) {
      const day = getDay(date);
      days.save(date, { ...day, skinCheck: { ...day.skinCheck, ...changes } });
    },
    hasProductEntries: productId =>
      getRecipeIds(productId).length > 0 &&
      days
        .getIds()
        .sort()
        .reverse()
        .some(date => isProductLogged(productId, date)),
    deleteProductEntries(productId) {
      for (const date of days.getIds()) {
        if (isProductLogged(productId, date)) {
          const day = getDay(date);
          days.save(date, {
            ...day,
            entries: day.entries.filter(entry => entry.productId !== productId),
          });
        }
      }
      getRecipeIds(productId).reverse().forEach(recipes.remove);
    },
    correctRecipe(previousProduct, correctedProduct) {
      for (const recipeId of findMatchingRecipeIds(previousProduct)) {
        recipes.save(recipeId, createRecipe(correctedProduct));
      }
    },
    reload() {
      days.reload();
      recipes.reload();
    },
  };
}
