import type { Point } from '../../../src/platform/camera';
import { drawBarcode } from './drawBarcode';
import type { CameraSample } from './samples';

const WIDTH = 1536;
const HEIGHT = 2048;
export const SAMPLE_SIZE = { width: WIDTH, height: HEIGHT };
const BOTTLE = { left: 448, top: 450, width: 640, height: 1020 };
const LABEL_FONT = '500 32px "Inter Variable"';
const LINE_HEIGHT = 48;
const FIRST_BASELINE_Y = 760;

/** A barcode alone is under the viewfinder's centre; otherwise the text is. */
export function getBarcodeCenter({ lines }: CameraSample): Point {
  return { x: WIDTH / 2, y: lines ? 1180 : 880 };
}

function drawBottle(context: OffscreenCanvasRenderingContext2D): void {
  const backdrop = context.createRadialGradient(
    WIDTH / 2,
    900,
    200,
    WIDTH / 2,
    900,
    1200,
  );
  backdrop.addColorStop(0, '#4a505c');
  backdrop.addColorStop(1, '#14161b');
  context.fillStyle = backdrop;
  context.fillRect(0, 0, WIDTH, HEIGHT);

  const surface = context.createLinearGradient(
    BOTTLE.left,
    0,
    BOTTLE.left + BOTTLE.width,
    0,
  );
  surface.addColorStop(0, '#cbc3b3');
  surface.addColorStop(0.35, '#f3eee3');
  surface.addColorStop(0.7, '#e4ddce');
  surface.addColorStop(1, '#b3aa99');
  context.fillStyle = surface;
  context.roundRect(BOTTLE.left, BOTTLE.top, BOTTLE.width, BOTTLE.height, 90);
  context.fill();
}

/** Draws a bottle with the sample's print, or a bare wall when it has none. */
export async function drawSample(
  sample: CameraSample,
): Promise<OffscreenCanvas> {
  const { lines = [], barcode, filter = 'none' } = sample;
  await document.fonts.load(LABEL_FONT);
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d')!;
  if (lines.length === 0 && !barcode) {
    context.fillStyle = '#c9c4ba';
    context.fillRect(0, 0, WIDTH, HEIGHT);
    return canvas;
  }

  drawBottle(context);
  context.fillStyle = '#26231e';
  context.font = LABEL_FONT;
  lines.forEach((line, index) =>
    context.fillText(
      line,
      BOTTLE.left + 44,
      FIRST_BASELINE_Y + index * LINE_HEIGHT,
    ),
  );
  if (barcode) {
    drawBarcode(context, barcode, getBarcodeCenter(sample));
  }
  context.filter = filter;
  context.drawImage(canvas, 0, 0);
  return canvas;
}
