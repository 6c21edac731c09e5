import { calculateScore } from '../../domain/scoring/calculateScore';
import { getIngredientStatus } from './ingredientStatus';

test.each([
  [['Aqua'], 'Water · No concern'],
  [['Glycerin'], 'No concern'],
  [['Adapalene'], 'May help'],
  [['Zorblex'], 'unknown – not scored'],
  [['Cocos Nucifera Oil'], 'Coconut oil · Comedogenic 4/5 · −12'],
  [['Coconut Oil', 'Cocos Nucifera Oil'], 'Coconut oil · Already counted'],
  [
    ['Oil blend (Coconut Oil, Cocoa Butter)'],
    'Coconut oil, Cocoa butter · −24',
  ],
])('describes the last row of %j as "%s"', (ingredients, expectedText) => {
  const result = calculateScore({ category: 'skincare', ingredients });

  const { text } = getIngredientStatus(result.ingredients.at(-1), result);

  expect(text).toBe(expectedText);
});
