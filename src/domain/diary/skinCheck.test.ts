import { createSkinCheck } from '../../../dev/testing/diaryFactories';
import {
  addTypedTag,
  cycleDayTextSchema,
  isSkinCheckEmpty,
  stepCycleDay,
  suggestCycleDay,
} from './skinCheck';

test.each([
  { severity: 0 },
  { note: 'Itchy' },
  { tags: ['Stress'] },
  { cycleDay: 1 },
])('a Skin Check with %j is not empty', fields => {
  expect(isSkinCheckEmpty(createSkinCheck(fields))).toBe(false);
});

describe('addTypedTag', () => {
  test.each([
    ['collapses white space', ' Hot   tub ', ['Travel', 'Hot tub']],
    ['takes the spelling of a known tag', 'STRESS', ['Travel', 'Stress']],
    ['ignores a tag that is already selected', 'travel', ['Travel']],
    ['ignores blank text', '  ', ['Travel']],
  ])('%s', (_title, text, expectedTags) => {
    expect(addTypedTag(['Travel'], text, ['Stress'])).toEqual(expectedTags);
  });
});

describe('suggestCycleDay', () => {
  test('counts on from the latest recorded day', () => {
    const previousSkinChecks = [null, 2, 28].map(cycleDay =>
      createSkinCheck({ cycleDay }),
    );

    expect(suggestCycleDay(previousSkinChecks)).toBe(4);
  });

  test('returns null when no day is recorded', () => {
    expect(suggestCycleDay([createSkinCheck()])).toBeNull();
  });
});

test.each(['', '0', '1.5', '181'])('cycleDayTextSchema rejects %j', text => {
  expect(cycleDayTextSchema.safeParse(text).success).toBe(false);
});

test('stepCycleDay stops at day 1', () => {
  expect(stepCycleDay(1, -1)).toBe(1);
});
