import { subDays } from 'date-fns/subDays';
import { formatLocalDate } from '../../src/domain/diary/localDate';
import { diaryDrafts } from './diaryProducts';
import type { Scenario } from './scenario';

const USUAL_SIZE = { dayCount: 30, productCount: 40, ingredientCount: 25 };
const ENTRIES_PER_DAY = 8;

/** Fills the stores with `scale` times the usual amount of data. */
function createBenchmarkScenario(scale: number): Scenario {
  return ({ stores: { diary, products } }) => {
    const drafts = Object.values(diaryDrafts);
    const storedProducts = Array.from(
      { length: USUAL_SIZE.productCount * scale },
      (_, index) => {
        const draft = drafts[index % drafts.length]!;
        return products.createProduct({
          ...draft,
          name: `${draft.name} ${index}`,
        });
      },
    );

    for (
      let dayIndex = 0;
      dayIndex < USUAL_SIZE.dayCount * scale;
      dayIndex += 1
    ) {
      const time = subDays(new Date(), dayIndex);
      for (let entryIndex = 0; entryIndex < ENTRIES_PER_DAY; entryIndex += 1) {
        diary.addEntry(
          storedProducts[
            (dayIndex * 7 + entryIndex * 3) % storedProducts.length
          ]!,
          time,
        );
      }
      diary.updateSkinCheck(formatLocalDate(time), {
        severity: (dayIndex * dayIndex) % 5,
      });
    }

    const names = drafts
      .filter(draft => draft.category === 'skincare')
      .flatMap(draft => draft.ingredients);
    products.recordView(
      products.createProduct({
        ...drafts[0]!,
        name: 'Benchmark cream',
        category: 'skincare',
        ingredients: Array.from(
          { length: USUAL_SIZE.ingredientCount * scale },
          (_, index) => names[index % names.length]!,
        ),
      }),
    );
    products.pendingUploadIds.save([]);
  };
}

export const benchmarkScenarios: Record<string, Scenario> = {
  'benchmark-1x': createBenchmarkScenario(1),
  'benchmark-10x': createBenchmarkScenario(10),
};
