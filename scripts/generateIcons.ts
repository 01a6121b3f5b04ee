import { writeFileSync } from 'node:fs';
import path from 'node:path';

import initializeCanvasKit, { type Canvas, type CanvasKit } from 'canvaskit-wasm';

import { backdropColors, colors } from '../src/theme';
import { BRAND_MARK_SHAPES, BRAND_MARK_SIZE } from '../src/theme/brandMark';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');

interface MarkOptions {
  /** The mark's width as a fraction of the image's. */
  widthRatio: number;
  /** Thickens the strokes for images that are displayed small. */
  strokeScale: number;
  isMonochrome?: boolean;
}

interface ImageSpec {
  fileName: string;
  pixelSize: number;
  hasBackground?: boolean;
  mark?: MarkOptions;
}

/** Android launchers show the central 72 of 108 dp, and may mask all but the central 66. */
const ADAPTIVE_MARK: MarkOptions = { widthRatio: 0.48, strokeScale: 1.2 };

const IMAGE_SPECS: ImageSpec[] = [
  {
    fileName: 'icon.png',
    pixelSize: 1024,
    hasBackground: true,
    mark: { widthRatio: 0.7, strokeScale: 1.2 },
  },
  { fileName: 'adaptive-background.png', pixelSize: 432, hasBackground: true },
  { fileName: 'adaptive-icon.png', pixelSize: 1024, mark: ADAPTIVE_MARK },
  {
    fileName: 'monochrome-icon.png',
    pixelSize: 1024,
    mark: { ...ADAPTIVE_MARK, isMonochrome: true },
  },
  {
    fileName: 'notification-icon.png',
    pixelSize: 96,
    mark: { widthRatio: 0.9, strokeScale: 1.6, isMonochrome: true },
  },
  { fileName: 'splash.png', pixelSize: 1024, mark: { widthRatio: 0.8, strokeScale: 1 } },
];

function drawBackground(canvasKit: CanvasKit, canvas: Canvas, pixelSize: number): void {
  const paint = new canvasKit.Paint();
  paint.setShader(
    canvasKit.Shader.MakeLinearGradient(
      [0, 0],
      [0, pixelSize],
      [backdropColors.mist, colors.background].map((color) => canvasKit.parseColorString(color)),
      null,
      canvasKit.TileMode.Clamp,
    ),
  );
  canvas.drawPaint(paint);
}

function drawMark(
  canvasKit: CanvasKit,
  canvas: Canvas,
  pixelSize: number,
  mark: MarkOptions,
): void {
  const margin = (pixelSize * (1 - mark.widthRatio)) / 2;
  const scale = (pixelSize * mark.widthRatio) / BRAND_MARK_SIZE;
  canvas.translate(margin, margin);
  canvas.scale(scale, scale);

  for (const shape of BRAND_MARK_SHAPES) {
    const shapePath = canvasKit.Path.MakeFromSVGString(shape.path);
    if (!shapePath) throw new Error(`Invalid SVG path data: "${shape.path}"`);
    const paint = new canvasKit.Paint();
    paint.setAntiAlias(true);
    paint.setColor(mark.isMonochrome ? canvasKit.WHITE : canvasKit.parseColorString(shape.color));
    if (shape.strokeWidth !== null) {
      paint.setStyle(canvasKit.PaintStyle.Stroke);
      paint.setStrokeCap(canvasKit.StrokeCap.Round);
      paint.setStrokeWidth(shape.strokeWidth * mark.strokeScale);
    }
    canvas.drawPath(shapePath, paint);
  }
}

function renderPng(canvasKit: CanvasKit, spec: ImageSpec): Uint8Array {
  const { fileName, pixelSize, hasBackground, mark } = spec;
  const surface = canvasKit.MakeSurface(pixelSize, pixelSize);
  if (!surface) throw new Error(`Cannot create a surface of ${pixelSize} px for ${fileName}`);
  if (hasBackground) drawBackground(canvasKit, surface.getCanvas(), pixelSize);
  if (mark) drawMark(canvasKit, surface.getCanvas(), pixelSize, mark);
  const pngBytes = surface.makeImageSnapshot().encodeToBytes();
  if (!pngBytes) throw new Error(`Cannot encode ${fileName} as PNG`);
  return pngBytes;
}

void initializeCanvasKit().then((canvasKit) => {
  for (const spec of IMAGE_SPECS) {
    const outputPath = path.join(OUTPUT_DIRECTORY, spec.fileName);
    writeFileSync(outputPath, renderPng(canvasKit, spec));
    console.log(`Wrote ${outputPath}`);
  }
});
