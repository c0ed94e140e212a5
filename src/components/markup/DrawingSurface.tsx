import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Point } from '../../domain/strokes';

interface DrawingSurfaceProps {
  label: string;
  onTouchStart: (point: Point) => void;
  onTouchMove: (point: Point) => void;
  onTouchEnd?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Reports one finger, pen or mouse in its own coordinates. A scroll view around it stays still. */
export function DrawingSurface({
  label,
  onTouchStart,
  onTouchMove,
  onTouchEnd,
  style,
  children,
}: DrawingSurfaceProps) {
  const gesture = Gesture.Pan()
    .withTestId(label)
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => onTouchStart({ x, y }))
    .onUpdate(({ x, y }) => onTouchMove({ x, y }))
    .onFinalize(() => onTouchEnd?.());
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
