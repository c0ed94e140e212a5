/** Imports Skia, so load it through `useSkiaModule`. */
import { Canvas, ImageFormat, Path } from '@shopify/react-native-skia';
import { StyleSheet } from 'react-native';

import { createSmoothPath, getBounds, type Point } from '../../domain/strokes';
import { lightColors, useColors } from '../../theme';
import { drawStroke, renderImage } from '../markup/skiaDrawing';

const INK_WIDTH = 2.75;
const IMAGE_SCALE = 2;

export function SignatureCanvas({ strokes }: { strokes: Point[][] }) {
  const colors = useColors();
  return (
    <Canvas style={styles.canvas}>
      {strokes.map((points, index) => (
        <Path
          key={index}
          path={createSmoothPath(points)}
          color={colors.text}
          style="stroke"
          strokeWidth={INK_WIDTH}
          strokeCap="round"
          strokeJoin="round"
        />
      ))}
    </Canvas>
  );
}

/** Returns a PNG of dark ink on a transparent background, cropped to `strokes`. */
export function renderSignature(strokes: Point[][]): Uint8Array {
  const { x, y, width, height } = getBounds(strokes.flat(), 2 * INK_WIDTH);
  const size = { width: Math.ceil(width * IMAGE_SCALE), height: Math.ceil(height * IMAGE_SCALE) };
  return renderImage(size, ImageFormat.PNG, canvas => {
    canvas.scale(IMAGE_SCALE, IMAGE_SCALE);
    canvas.translate(-x, -y);
    drawStroke(canvas, strokes.map(createSmoothPath).join(''), lightColors.text, INK_WIDTH);
  });
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });
