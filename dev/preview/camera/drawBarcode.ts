import type { Point } from '../../../src/platform/camera';

/** The widths of the space, bar, space and bar that encode each digit. */
const DIGIT_WIDTHS = [
  '3211',
  '2221',
  '2122',
  '1411',
  '1132',
  '1231',
  '1114',
  '1312',
  '1213',
  '3112',
];
/** The first digit selects which of the next six are mirrored. */
const MIRROR_PATTERNS = [
  '000000',
  '001011',
  '001101',
  '001110',
  '010011',
  '011001',
  '011100',
  '010101',
  '010110',
  '011010',
];
const MODULE_COUNT = 95;
const MODULE_WIDTH = 4;
const BAR_HEIGHT = 170;

/** Returns the widths of the symbol's alternating bars and spaces. */
function encodeEan13(barcode: string): number[] {
  const [firstDigit = 0, ...digits] = [...barcode].map(Number);
  const groups = digits.map((digit, index) => {
    const widths = [...DIGIT_WIDTHS[digit]!];
    return (
      MIRROR_PATTERNS[firstDigit]![index] === '1' ? widths.reverse() : widths
    ).join('');
  });
  return [
    ...`111${groups.slice(0, 6).join('')}11111${groups.slice(6).join('')}111`,
  ].map(Number);
}

export function drawBarcode(
  context: OffscreenCanvasRenderingContext2D,
  barcode: string,
  center: Point,
): void {
  const top = center.y - BAR_HEIGHT / 2;
  let left = center.x - (MODULE_COUNT * MODULE_WIDTH) / 2;
  encodeEan13(barcode).forEach((moduleCount, index) => {
    if (index % 2 === 0) {
      context.fillRect(left, top, moduleCount * MODULE_WIDTH, BAR_HEIGHT);
    }
    left += moduleCount * MODULE_WIDTH;
  });
  context.textAlign = 'center';
  context.fillText(barcode, center.x, top + BAR_HEIGHT + 40);
}
