import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { openStores } from '../../dev/testing/createTestDependencies';
import { failWrites } from '../../dev/testing/diaryFactories';
import { createProductDraft } from '../../dev/testing/factories';
import { setTimeZone } from '../../dev/testing/timeZone';
import { listDatesBackwards } from '../domain/diary/calendar';

const DATE = '2027-03-03';
const TIMESTAMP = `${DATE}T08:10:00-05:00`;

function createDiary() {
  const storage = createMemoryStorage();
  const { diary, products } = openStores(storage);
  const smoothie = products.createProduct(createProductDraft());
  return {
    storage,
    diary,
    smoothie,
    dairyFreeSmoothie: { ...smoothie, ingredients: ['Banana', 'Water'] },
    apple: products.createProduct(
      createProductDraft({ name: 'Apple', ingredients: ['Apple'] }),
    ),
    reopenDiary: () => openStores(storage).diary,
  };
}

describe('dates', () => {
  test('an entry logged at 23:30 in New York stays on its day in Paris', () => {
    const { diary, smoothie, reopenDiary } = createDiary();
    setTimeZone('America/New_York');
    diary.addEntry(smoothie, new Date('2027-03-04T04:30:00Z'));

    setTimeZone('Europe/Paris');

    expect(reopenDiary().getDay(DATE).entries).toMatchObject([
      { at: '2027-03-03T23:30:00-05:00' },
    ]);
  });

  test('the same date of two years holds separate entries', () => {
    const { diary, smoothie, apple, reopenDiary } = createDiary();

    const earlierEntry = diary.addEntry(apple, '2026-03-03T08:10:00-05:00');
    const laterEntry = diary.addEntry(smoothie, TIMESTAMP);

    expect(reopenDiary().getDay('2026-03-03').entries).toEqual([earlierEntry]);
    expect(reopenDiary().getDay(DATE).entries).toEqual([laterEntry]);
  });
});

describe('entries', () => {
  test('updateEntry changes only the time and servings of one entry', () => {
    const { diary, smoothie, reopenDiary } = createDiary();
    const entry = diary.addEntry(smoothie, TIMESTAMP);
    const otherEntry = diary.addEntry(smoothie, TIMESTAMP);

    diary.updateEntry(entry, { time: '09:00', servings: 2 });

    expect(reopenDiary().getDay(DATE).entries).toEqual([
      { ...entry, at: `${DATE}T09:00:00-05:00`, servings: 2 },
      otherEntry,
    ]);
  });

  test('updateEntry rejects servings out of range', () => {
    const { diary, smoothie } = createDiary();
    const entry = diary.addEntry(smoothie, TIMESTAMP);

    expect(() =>
      diary.updateEntry(entry, { time: '09:00', servings: 12 }),
    ).toThrow();
    expect(diary.getDay(DATE).entries).toEqual([entry]);
  });

  test('deleteEntries keeps the day’s Skin Check', () => {
    const { diary, smoothie, reopenDiary } = createDiary();
    diary.updateSkinCheck(DATE, { severity: 0 });
    const entry = diary.addEntry(smoothie, TIMESTAMP);

    diary.deleteEntries(DATE, [entry.id]);

    expect(reopenDiary().getDay(DATE)).toMatchObject({
      entries: [],
      skinCheck: { severity: 0 },
    });
  });

  test('restoreEntry is idempotent', () => {
    const { diary, smoothie } = createDiary();
    const entry = diary.addEntry(smoothie, TIMESTAMP);
    diary.deleteEntries(DATE, [entry.id]);

    diary.restoreEntry(entry);
    diary.restoreEntry(entry);

    expect(diary.getDay(DATE).entries).toEqual([entry]);
  });

  test('restoreEntry does nothing after the product’s history was deleted', () => {
    const { diary, smoothie } = createDiary();
    const entry = diary.addEntry(smoothie, TIMESTAMP);
    diary.deleteProductEntries(smoothie.id);

    diary.restoreEntry(entry);

    expect(diary.getDay(DATE).entries).toEqual([]);
  });

  test.each(['productMonths:', 'recipe:', 'day:'])(
    'addEntries saves nothing when the write to %s fails',
    keyPrefix => {
      const { storage, diary, smoothie, apple, reopenDiary } = createDiary();
      const existingEntry = diary.addEntry(apple, TIMESTAMP);
      const drafts = [apple, smoothie].map(product => ({
        product,
        time: '09:00',
      }));
      failWrites(storage, keyPrefix);

      expect(() => diary.addEntries(DATE, drafts)).toThrow('No space left');

      expect(reopenDiary().getDay(DATE).entries).toEqual([existingEntry]);
      expect(reopenDiary().hasProductEntries(smoothie.id)).toBe(false);
    },
  );
});

describe('recipes', () => {
  test('entries of an unchanged product share one recipe', () => {
    const { diary, smoothie, reopenDiary } = createDiary();
    const entry = diary.addEntry(smoothie, TIMESTAMP);

    expect(reopenDiary().addEntry(smoothie, TIMESTAMP).recipeId).toBe(
      entry.recipeId,
    );
  });

  test('a new recipe leaves the earlier entry’s ingredients unchanged', () => {
    const { diary, smoothie, dairyFreeSmoothie } = createDiary();

    const entries = [smoothie, dairyFreeSmoothie].map(product =>
      diary.addEntry(product, TIMESTAMP),
    );

    expect(
      entries.map(entry => diary.recipes.get(entry.recipeId).ingredients),
    ).toEqual([smoothie.ingredients, dairyFreeSmoothie.ingredients]);
  });

  test('correctRecipe changes past ingredients but not scoreAtLog', () => {
    const { diary, smoothie, dairyFreeSmoothie } = createDiary();
    const entry = diary.addEntry(smoothie, TIMESTAMP);

    diary.correctRecipe(smoothie, dairyFreeSmoothie);

    expect(diary.recipes.get(entry.recipeId).ingredients).toEqual(
      dairyFreeSmoothie.ingredients,
    );
    expect(diary.getDay(DATE).entries).toEqual([entry]);
  });

  test('correctRecipe moves only the corrected recipe’s entries to Skincare', () => {
    const { diary, smoothie, dairyFreeSmoothie } = createDiary();
    diary.addEntry(dairyFreeSmoothie, TIMESTAMP);
    diary.addEntry(smoothie, TIMESTAMP);

    diary.correctRecipe(smoothie, { ...smoothie, category: 'skincare' });

    expect(diary.getDay(DATE).entries.map(entry => entry.kind)).toEqual([
      'ate',
      'applied',
    ]);
  });
});

describe('entries of a product', () => {
  test('hasProductEntries is false after the only entry is deleted', () => {
    const { diary, smoothie } = createDiary();
    const entry = diary.addEntry(smoothie, TIMESTAMP);

    diary.deleteEntries(DATE, [entry.id]);

    expect(diary.hasProductEntries(smoothie.id)).toBe(false);
  });

  test('hasProductEntries reads only the months in which it was logged', () => {
    const { storage, diary, smoothie, apple, reopenDiary } = createDiary();
    diary.addEntry(smoothie, '2026-03-31T08:10:00Z');
    listDatesBackwards(DATE, 365).forEach(date =>
      diary.addEntry(apple, `${date}T08:10:00Z`),
    );
    const reopenedDiary = reopenDiary();
    const getString = jest.spyOn(storage, 'getString');

    expect(reopenedDiary.hasProductEntries(smoothie.id)).toBe(true);
    expect(getString.mock.calls.length).toBeLessThanOrEqual(32);
  });

  test('a missing index is rebuilt with the earlier months', () => {
    const { storage, diary, smoothie, reopenDiary } = createDiary();
    diary.addEntry(smoothie, '2020-01-01T08:10:00Z');
    storage.remove(`productMonths:${smoothie.id}`);
    const reopenedDiary = reopenDiary();

    const entry = reopenedDiary.addEntry(smoothie, TIMESTAMP);
    reopenedDiary.deleteEntries(DATE, [entry.id]);

    expect(reopenDiary().hasProductEntries(smoothie.id)).toBe(true);
  });

  test('deleteProductEntries covers every year and spares other products', () => {
    const { diary, smoothie, apple, reopenDiary } = createDiary();
    diary.addEntry(smoothie, '2020-02-29T08:10:00Z');
    diary.addEntry(smoothie, TIMESTAMP);
    const appleEntry = diary.addEntry(apple, TIMESTAMP);

    diary.deleteProductEntries(smoothie.id);

    expect(
      reopenDiary()
        .days.getAll()
        .flatMap(day => day.entries),
    ).toEqual([appleEntry]);
  });
});
