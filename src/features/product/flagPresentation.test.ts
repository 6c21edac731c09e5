import { calculateScore } from '../../domain/scoring/calculateScore';
import { describePointsCalculation, formatOrdinal } from './flagPresentation';

test.each([
  [1, '1st'],
  [2, '2nd'],
  [3, '3rd'],
  [10, '10th'],
  [11, '11th'],
  [13, '13th'],
  [22, '22nd'],
  [112, '112th'],
])('formats position %i as %s', (position, expectedText) => {
  expect(formatOrdinal(position)).toBe(expectedText);
});

test('describes the full and the halved points after position 5', () => {
  const ingredients = [...Array(5).fill('Aqua'), 'Isopropyl Myristate'];
  const [flag] = calculateScore({ category: 'skincare', ingredients }).flags;

  expect(describePointsCalculation(flag)).toMatch(
    /5 × 3 = 15 points.*6th.*half: 8 points/,
  );
});

test('describes a nutrition flag without a position', () => {
  const [flag] = calculateScore({
    category: 'food',
    ingredients: ['Oats'],
    glycemicLoad: 20,
  }).flags;

  expect(describePointsCalculation(flag)).toMatch(
    /^20 points for the product as a whole/,
  );
});
