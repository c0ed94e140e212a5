/** Skia helpers of the markup editor and the signature pad. Load it through `useSkiaModule`. */
import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type ImageFormat,
  type SkCanvas,
} from '@shopify/react-native-skia';

import type { Size } from '../../domain/strokes';

const JPEG_QUALITY = 90;

export function drawStroke(canvas: SkCanvas, pathData: string, color: string, width: number): void {
  const path = Skia.Path.MakeFromSVGString(pathData);
  if (path === null) {
    throw new Error(`pathData is not valid SVG path data: ${pathData.slice(0, 80)}`);
  }
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  canvas.drawPath(path, paint);
  paint.dispose();
  path.dispose();
}

/** Draws on the CPU, which has no texture size limit, and returns the encoded file. */
export function renderImage(
  { width, height }: Size,
  format: ImageFormat,
  draw: (canvas: SkCanvas) => void,
): Uint8Array {
  const surface = Skia.Surface.Make(width, height);
  if (surface === null) {
    throw new Error(`Skia cannot allocate a surface of ${width} by ${height} pixels.`);
  }
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  draw(canvas);
  const image = surface.makeImageSnapshot();
  const bytes = image.encodeToBytes(format, JPEG_QUALITY);
  image.dispose();
  surface.dispose();
  return bytes;
}
