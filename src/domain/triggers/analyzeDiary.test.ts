import { createDiary, createFlareDays } from '../../../dev/testing/createDiary';
import { analyzeDiary } from './analyzeDiary';

const TODAY = '2026-04-10';

function analyzeDays(days, dayCount = 30) {
  return analyzeDiary(createDiary(TODAY, days).diary, TODAY, dayCount);
}

function repeatDay(count, day) {
  return Array.from({ length: count }, () => day);
}

function listSuspectKeys({ suspects }) {
  return suspects.map(({ factor }) => factor.key);
}

test('lists nothing under 7 Skin Checks', () => {
  const days = [4, 4, 4, 1, 1, 1].map(severity => ({ severity }));

  expect(
    analyzeDays([...repeatDay(3, { ate: ['Milk'] }), ...days]),
  ).toMatchObject({ missingCheckCount: 1, suspects: [] });
});

test('does not count a day with only a note as a Skin Check', () => {
  expect(analyzeDays(repeatDay(7, { note: 'Tired' })).missingCheckCount).toBe(
    7,
  );
});

test('counts Skin Checks from before the range', () => {
  const days = [...repeatDay(7, { severity: 1 }), ...repeatDay(10, {})];

  expect(analyzeDays(days, 7).missingCheckCount).toBe(0);
});

test('names a row after its category and keeps the ingredients as companions', () => {
  const [suspect] = analyzeDays(
    createFlareDays(30, { ate: ['Oats, Milk'] }),
  ).suspects;

  expect(suspect.factor.name).toBe('Dairy');
  expect(suspect.companions.map(({ key }) => key)).toEqual([
    'ate:milk',
    'ate:oats',
  ]);
});

test('counts several entries on one day as one exposure', () => {
  const days = createFlareDays(30, { ate: ['Milk', 'Milk', 'Milk, Oats'] });

  expect(analyzeDays(days).suspects[0].exposureCount).toBe(6);
});

test.each([
  [32, 7],
  [33, 6],
])(
  'with the first exposure %i days from the end, counts %i exposures in 30 days',
  (dayCount, exposureCount) => {
    const days = createFlareDays(dayCount, { ate: ['Milk'] });

    expect(analyzeDays(days).suspects[0].exposureCount).toBe(exposureCount);
  },
);

test('keeps an ingredient that is eaten apart from the same one applied', () => {
  const days = createFlareDays(30, { applied: ['Coconut oil'] }).map(day => ({
    ...day,
    ate: ['Coconut oil'],
  }));

  expect(analyzeDays(days).suspects[0].keys).toEqual([
    'comedogenic',
    'applied:coconut-oil',
  ]);
});

test('lists an unflagged ingredient that is significant', () => {
  expect(
    listSuspectKeys(analyzeDays(createFlareDays(30, { ate: ['Oats'] }))),
  ).toEqual(['ate:oats']);
});

test('omits an unflagged ingredient that is not significant', () => {
  const days = createFlareDays(30, { ate: ['Milk'] });
  [0, 5, 10].forEach(index => (days[index].ate = ['Milk', 'Oats']));

  expect(listSuspectKeys(analyzeDays(days))).toEqual(['igf1']);
});

test('omits a flagged ingredient with a negative lift', () => {
  const days = createFlareDays(30, { ate: ['Milk'] }).map(day => ({
    ...day,
    severity: 5 - day.severity,
  }));

  expect(analyzeDays(days).suspects).toEqual([]);
});

test('reports an ingredient used every day as routine instead of as a suspect', () => {
  const days = [0, 3, 2, 3, 2, 3, 2, 3].map(severity => ({
    severity,
    ate: ['Milk'],
  }));

  expect(analyzeDays(days)).toMatchObject({
    suspects: [],
    routineFactors: [{ factor: { key: 'ate:milk' }, isDaily: true }],
  });
});

test('reports an ingredient whose window holds every check as routine', () => {
  const days = Array.from({ length: 10 }, (_, index) => ({
    severity: index % 3,
    ate: index % 2 === 0 ? ['Milk'] : [],
  }));

  expect(analyzeDays(days, 7).routineFactors).toMatchObject([
    { factor: { key: 'ate:milk' }, isDaily: false },
  ]);
});

test('keeps past exposures when a product gets a new recipe', () => {
  const { diary, products } = createDiary(
    TODAY,
    createFlareDays(30, { ate: ['Milk'] }),
  );
  products.updateProduct(products.records.getIds()[0], {
    ingredients: ['Oats'],
  });

  expect(listSuspectKeys(analyzeDiary(diary, TODAY, 30))).toEqual(['igf1']);
});

test('follows a corrected recipe', () => {
  const { diary, products } = createDiary(
    TODAY,
    createFlareDays(30, { ate: ['Milk'] }),
  );
  const [product] = products.records.getAll();
  analyzeDiary(diary, TODAY, 30);
  diary.correctRecipe(product, { ...product, ingredients: ['Oats'] });

  expect(listSuspectKeys(analyzeDiary(diary, TODAY, 30))).toEqual(['ate:oats']);
});
