import { normalizeName } from './normalizeName';

test.each([
  ['  PEG-100   Stearate. ', 'peg 100 stearate'],
  ['Crème Fraîche', 'creme fraiche'],
  ['Süßmolke, Œuf', 'sussmolke oeuf'],
  ['Goat’s Milk™', 'goats milk'],
  ['Mac&Cheese', 'mac and cheese'],
  ['Sunﬂower', 'sunflower'],
  ['Вода', 'вода'],
])('normalizes "%s" to "%s"', (text, expectedName) => {
  expect(normalizeName(text)).toBe(expectedName);
});
