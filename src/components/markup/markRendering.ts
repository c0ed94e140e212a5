/** Draws marks with Skia. The screen and the saved copy use the same code. */
import {
  ImageFormat,
  Skia,
  type SkCanvas,
  type SkFont,
  type SkImage,
  type SkTypeface,
} from '@shopify/react-native-skia';

import {
  createMarkPath,
  getMarkBounds,
  getMarkSizes,
  layOutLabel,
  listHandles,
  type Mark,
  type PhotoMetrics,
} from '../../domain/markup/marks';
import { createSmoothPath } from '../../domain/strokes';
import { markupColors } from '../../theme';
import { drawStroke, renderImage } from './skiaDrawing';

const DARK_LABEL_COLORS: string[] = [markupColors.red, markupColors.blue, markupColors.black];

export interface MarkupScene extends PhotoMetrics {
  image: SkImage;
  /** Null until the typeface has loaded. */
  font: SkFont | null;
}

export function decodeImage(bytes: Uint8Array): SkImage | null {
  return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
}

/** Skia applies the EXIF orientation, so the scene has the size of the upright photo. */
export function createScene(image: SkImage, typeface: SkTypeface | null): MarkupScene {
  const size = { width: image.width(), height: image.height() };
  const markSizes = getMarkSizes(size);
  const font = typeface && Skia.Font(typeface, markSizes.fontSize);
  const measureText = (text: string) =>
    font?.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, width) => sum + width, 0) ?? 0;
  return { ...size, ...markSizes, image, font, measureText };
}

/** Returns the characters of `text` that the bundled font cannot draw. */
export function listMissingCharacters({ font }: MarkupScene, text: string): string[] {
  return [...new Set(text)].filter(character => font?.getGlyphIDs(character)[0] === 0);
}

function drawLabel(canvas: SkCanvas, mark: Mark, scene: MarkupScene, font: SkFont): void {
  const { box, lines } = layOutLabel(mark, scene);
  const cornerRadius = scene.fontSize * 0.3;
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(mark.color));
  canvas.drawRRect({ rect: box, rx: cornerRadius, ry: cornerRadius }, paint);
  const isDark = DARK_LABEL_COLORS.includes(mark.color);
  paint.setColor(Skia.Color(isDark ? markupColors.white : markupColors.black));
  lines.forEach(({ text, x, y }) => canvas.drawText(text, x, y, paint, font));
  paint.dispose();
}

export function drawMarks(canvas: SkCanvas, marks: Mark[], scene: MarkupScene): void {
  for (const mark of marks) {
    if (mark.shape !== 'text') {
      drawStroke(canvas, createMarkPath(mark, scene.strokeWidth), mark.color, scene.strokeWidth);
    } else if (scene.font) {
      drawLabel(canvas, mark, scene, scene.font);
    }
  }
}

/** Frames `mark` and shows its handles. `scale` converts photo pixels to screen points. */
export function drawSelection(canvas: SkCanvas, mark: Mark, scene: MarkupScene, scale: number) {
  const { x, y, width, height } = getMarkBounds(mark, scene);
  const margin = mark.shape === 'circle' ? 0 : 6 / scale;
  const [outerWidth, outerHeight] = [width + 2 * margin, height + 2 * margin];
  const frame = `M${x - margin} ${y - margin}h${outerWidth}v${outerHeight}h${-outerWidth}Z`;
  if (mark.shape !== 'arrow') {
    drawStroke(canvas, frame, markupColors.white, 3.5 / scale);
    drawStroke(canvas, frame, markupColors.blue, 1.5 / scale);
  }
  for (const handle of listHandles(mark)) {
    const dot = createSmoothPath([handle]);
    drawStroke(canvas, dot, markupColors.white, 20 / scale);
    drawStroke(canvas, dot, markupColors.blue, 14 / scale);
  }
}

/** Returns a JPEG of the photo with `marks`, at the photo's full resolution. */
export function renderMarkedPhoto(scene: MarkupScene, marks: Mark[]): Uint8Array {
  return renderImage(scene, ImageFormat.JPEG, canvas => {
    canvas.drawImage(scene.image, 0, 0);
    drawMarks(canvas, marks, scene);
  });
}
