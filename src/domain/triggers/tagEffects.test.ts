import { createDiary } from '../../../dev/testing/createDiary';
import { readDiaryRange } from './diaryRange';
import { calculateTagEffects, PREMENSTRUAL_LABEL } from './tagEffects';

const TODAY = '2026-04-30';

/** `fieldsByDay` is keyed by the day of April; other days have severity 1. */
function calculateAprilEffects(fieldsByDay) {
  const days = Array.from({ length: 30 }, (_, index) => ({
    severity: 1,
    ...fieldsByDay[index + 1],
  }));
  return calculateTagEffects(
    readDiaryRange(createDiary(TODAY, days).diary, TODAY, 30),
  );
}

function listPremenstrualDays(fieldsByDay) {
  const effect = calculateAprilEffects(fieldsByDay).find(
    ({ label }) => label === PREMENSTRUAL_LABEL,
  );
  return [...effect.dates].map(date => Number(date.slice(-2)));
}

const stressedDay = { severity: 3, tags: ['Stress'] };

test('compares tagged days with the other days', () => {
  expect(
    calculateAprilEffects({ 3: stressedDay, 9: stressedDay, 20: stressedDay }),
  ).toMatchObject([
    {
      label: 'Stress',
      inside: { count: 3, meanSeverity: 3 },
      outside: { count: 27, meanSeverity: 1 },
      lift: 2,
    },
  ]);
});

test('omits a tag with fewer than 3 Skin Checks', () => {
  expect(
    calculateAprilEffects({
      3: stressedDay,
      9: stressedDay,
      20: { ...stressedDay, severity: null },
    }),
  ).toEqual([]);
});

test('finds the week before a period from a later cycle day', () => {
  expect(listPremenstrualDays({ 22: { cycleDay: 3 } })).toEqual([
    13, 14, 15, 16, 17, 18, 19,
  ]);
});

test('assumes 28 days for the cycle in progress', () => {
  expect(listPremenstrualDays({ 1: { cycleDay: 1 } })).toEqual([
    22, 23, 24, 25, 26, 27, 28,
  ]);
});

test('uses the recorded start of the next period over the assumed one', () => {
  expect(
    listPremenstrualDays({ 1: { cycleDay: 10 }, 26: { cycleDay: 1 } }),
  ).toEqual([19, 20, 21, 22, 23, 24, 25]);
});
