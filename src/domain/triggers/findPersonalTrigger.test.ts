import { createDiary, createFlareDays } from '../../../dev/testing/createDiary';
import { analyzeDiary } from './analyzeDiary';
import { findPersonalTrigger } from './findPersonalTrigger';

const TODAY = '2026-04-30';

function findTrigger(days, factorKeys) {
  const { diary } = createDiary(TODAY, days);
  return findPersonalTrigger(factorKeys, dayCount =>
    analyzeDiary(diary, TODAY, dayCount),
  );
}

test('finds a significant factor in the default range', () => {
  expect(
    findTrigger(createFlareDays(30, { ate: ['Milk'] }), ['ate:cheese', 'igf1']),
  ).toMatchObject({ factor: { name: 'Dairy' }, dayCount: 30 });
});

test('finds a factor that is significant only over 90 days', () => {
  const days = [
    ...createFlareDays(30, { ate: ['Milk'] }),
    ...Array(40).fill({ severity: 1 }),
  ];

  expect(findTrigger(days, ['igf1']).dayCount).toBe(90);
});

test('ignores a suspect that could be chance', () => {
  const days = createFlareDays(30, { ate: ['Milk'] });
  [0, 5, 10].forEach(index => (days[index].ate = ['Milk', 'Sugar']));

  expect(findTrigger(days, ['glycemic', 'ate:sugar'])).toBeNull();
});

test('ignores an unflagged companion of a flagged trigger', () => {
  expect(
    findTrigger(createFlareDays(30, { ate: ['Milk, Oats'] }), ['ate:oats']),
  ).toBeNull();
});

test('finds an unflagged trigger', () => {
  expect(
    findTrigger(createFlareDays(30, { ate: ['Oats'] }), ['ate:oats']).factor
      .name,
  ).toBe('Oats');
});
