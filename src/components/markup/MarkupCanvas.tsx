import {
  Canvas,
  createPicture,
  FilterMode,
  Group,
  Image,
  MipmapMode,
  Picture,
} from '@shopify/react-native-skia';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  listVisibleMarks,
  type EditorAction,
  type EditorState,
} from '../../domain/markup/editorState';
import type { Point, Size } from '../../domain/strokes';
import { sizes } from '../../theme';
import { DrawingSurface } from './DrawingSurface';
import { drawMarks, drawSelection, type MarkupScene } from './markRendering';

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

interface MarkupCanvasProps {
  scene: MarkupScene;
  state: EditorState;
  dispatch: (action: EditorAction) => void;
}

/** The photo, as large as fits, with its marks. */
export function MarkupCanvas(props: MarkupCanvasProps) {
  const [area, setArea] = useState<Size>({ width: 0, height: 0 });
  const scale = Math.min(area.width / props.scene.width, area.height / props.scene.height);
  return (
    <View
      testID="markup-area"
      style={styles.area}
      onLayout={event => setArea(event.nativeEvent.layout)}
    >
      {scale > 0 && <ScaledPhoto {...props} scale={scale} />}
    </View>
  );
}

function ScaledPhoto({ scene, state, dispatch, scale }: MarkupCanvasProps & { scale: number }) {
  const { t } = useTranslation();
  const { image, width, height } = scene;
  const size = { width: width * scale, height: height * scale };

  const marksPicture = useMemo(() => {
    const marks = listVisibleMarks(state);
    const selection = state.selectedIndex === null ? undefined : marks[state.selectedIndex];
    return createPicture(canvas => {
      drawMarks(canvas, marks, scene);
      if (selection) {
        drawSelection(canvas, selection, scene, scale);
      }
    }, scene);
  }, [state, scene, scale]);

  function convertToPhotoPoint({ x, y }: Point): Point {
    return {
      x: Math.round(Math.max(0, Math.min(width, x / scale))),
      y: Math.round(Math.max(0, Math.min(height, y / scale))),
    };
  }

  return (
    <DrawingSurface
      label={t('markup.canvas')}
      style={size}
      onTouchStart={point =>
        dispatch({
          type: 'startTouch',
          point: convertToPhotoPoint(point),
          photo: scene,
          tolerance: sizes.touchTarget / 2 / scale,
        })
      }
      onTouchMove={point => dispatch({ type: 'moveTouch', point: convertToPhotoPoint(point) })}
      onTouchEnd={() => dispatch({ type: 'endTouch' })}
    >
      <Canvas style={size}>
        <Group transform={[{ scale }]}>
          <Image image={image} x={0} y={0} width={width} height={height} sampling={SAMPLING} />
          <Picture picture={marksPicture} />
        </Group>
      </Canvas>
    </DrawingSurface>
  );
}

const styles = StyleSheet.create({
  area: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
