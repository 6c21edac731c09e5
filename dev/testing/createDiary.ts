import { addLocalDays } from '../../src/domain/diary/localDate';
import { openStores } from './createTestDependencies';
import { createProductDraft } from './factories';

/**
 * Returns the stores of a diary whose `days` end on `lastDate`. A day is its
 * Skin Check fields plus `ate` and `applied`, lists of one ingredient list each.
 */
export function createDiary(lastDate, days, stores = openStores()) {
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
export function createFlareDays(dayCount, exposure) {
  return Array.from({ length: dayCount }, (_, index) => ({
    severity: [1, 2].includes(index % 5) ? 4 : 1,
    ...(index % 5 === 0 && exposure),
  }));
}
