import type { SkinCheck } from '../../src/domain/diary/diary';
import { addLocalDays, type LocalDate } from '../../src/domain/diary/localDate';
import type { Stores } from '../../src/store/createStores';
import { openStores } from './createTestDependencies';
import { createProductDraft } from './factories';

interface TestDay extends Partial<SkinCheck> {
  /** One comma-separated ingredient list per entry. */
  ate?: string[];
  applied?: string[];
}

/** Returns the stores of a diary whose `days` end on `lastDate`. */
export function createDiary(lastDate: LocalDate, days: TestDay[]): Stores {
  const stores = openStores();
  const products = new Map();
  function logProduct(date, category, ingredientsText) {
    const key = `${category}:${ingredientsText}`;
    if (!products.has(key)) {
      const draft = createProductDraft({
        name: ingredientsText,
        category,
        ingredients: ingredientsText.split(', '),
      });
      products.set(key, stores.products.createProduct(draft));
    }
    stores.diary.addEntry(products.get(key), `${date}T12:00:00+00:00`);
  }
  days.forEach(({ ate = [], applied = [], ...skinCheck }, index) => {
    const date = addLocalDays(lastDate, index + 1 - days.length);
    ate.forEach(text => logProduct(date, 'food', text));
    applied.forEach(text => logProduct(date, 'skincare', text));
    stores.diary.updateSkinCheck(date, skinCheck);
  });
  return stores;
}

/** Every fifth day has `exposure`, and severity rises from 1 to 4 for two days. */
export function createFlareDays(
  dayCount: number,
  exposure: TestDay,
): TestDay[] {
  return Array.from({ length: dayCount }, (_, index) => ({
    severity: [1, 2].includes(index % 5) ? 4 : 1,
    ...(index % 5 === 0 && exposure),
  }));
}
