import { darkColors, lightColors, toneColorNames } from './palette';

const MIN_CONTRAST_RATIO = 4.5;

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const colorPairs = [
  ['onAccent', 'accent'],
  ['text', 'raisedSurface'],
  ...Object.values(toneColorNames).flatMap(({ text, tint }) => [
    [text, tint],
    [text, 'surface'],
    [text, 'background'],
    ['text', tint],
    ['mutedText', tint],
  ]),
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s palette', (_scheme, colors) => {
  test.each(colorPairs)(
    '%s on %s meets WCAG AA contrast',
    (text, background) => {
      expect(
        calculateContrastRatio(colors[text], colors[background]),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});
