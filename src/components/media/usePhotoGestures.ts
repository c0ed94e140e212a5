import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
/** A swipe turns the page if it would pass this part of the width within `SWIPE_COAST_SECONDS`. */
const SWIPE_THRESHOLD = 0.3;
const SWIPE_COAST_SECONDS = 0.2;

interface Size {
  width: number;
  height: number;
}

interface PhotoGestureOptions {
  viewport: Size;
  photo: Size;
  index: number;
  pageCount: number;
  onIndexChange: (index: number) => void;
}

function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  'worklet';
  const limit = Math.max((contentLength - viewportLength) / 2, 0);
  return Math.min(Math.max(offset, -limit), limit);
}

/** Pinch and double tap zoom the current page. A drag moves a zoomed page, and otherwise turns it. */
export function usePhotoGestures(options: PhotoGestureOptions) {
  const { viewport, photo, index, pageCount, onIndexChange } = options;
  const { width, height } = viewport;
  const fitScale = Math.min(width / photo.width, height / photo.height);
  const fittedWidth = photo.width * fitScale;
  const fittedHeight = photo.height * fitScale;

  const pagePosition = useSharedValue(index);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    pagePosition.value = withTiming(index);
    scale.value = 1;
    offsetX.value = 0;
    offsetY.value = 0;
  }, [index, pagePosition, scale, offsetX, offsetY]);

  /** Returns the transform at `newScale` that keeps the point (`x`, `y`) of the viewport still. */
  function getZoom(newScale: number, x: number, y: number) {
    'worklet';
    const ratio = newScale / scale.value;
    const newX = offsetX.value * ratio + (x - width / 2) * (1 - ratio);
    const newY = offsetY.value * ratio + (y - height / 2) * (1 - ratio);
    return {
      scale: newScale,
      x: clampOffset(newX, fittedWidth * newScale, width),
      y: clampOffset(newY, fittedHeight * newScale, height),
    };
  }

  function toggleZoomAt(x: number, y: number) {
    'worklet';
    const zoom = getZoom(scale.value > 1 ? 1 : DOUBLE_TAP_SCALE, x, y);
    scale.value = withTiming(zoom.scale);
    offsetX.value = withTiming(zoom.x);
    offsetY.value = withTiming(zoom.y);
  }

  const pinch = Gesture.Pinch().onChange(event => {
    const newScale = Math.min(Math.max(scale.value * event.scaleChange, 1), MAX_SCALE);
    const zoom = getZoom(newScale, event.focalX, event.focalY);
    scale.value = zoom.scale;
    offsetX.value = zoom.x;
    offsetY.value = zoom.y;
  });

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(event => {
      if (scale.value === 1) {
        pagePosition.value = index - event.translationX / width;
        return;
      }
      offsetX.value = clampOffset(offsetX.value + event.changeX, fittedWidth * scale.value, width);
      offsetY.value = clampOffset(
        offsetY.value + event.changeY,
        fittedHeight * scale.value,
        height,
      );
    })
    .onEnd(event => {
      const distance = (event.translationX + event.velocityX * SWIPE_COAST_SECONDS) / width;
      const step =
        scale.value === 1 && Math.abs(distance) > SWIPE_THRESHOLD ? Math.sign(distance) : 0;
      const newIndex = Math.min(Math.max(index - step, 0), pageCount - 1);
      pagePosition.value = withTiming(newIndex);
      scheduleOnRN(onIndexChange, newIndex);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(10)
    .onEnd(event => toggleZoomAt(event.x, event.y));

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    toggleZoom: () => toggleZoomAt(width / 2, height / 2),
    pagesStyle: useAnimatedStyle(() => ({
      transform: [{ translateX: -pagePosition.value * width }],
    })),
    zoomStyle: useAnimatedStyle(() => ({
      transform: [
        { translateX: offsetX.value },
        { translateY: offsetY.value },
        { scale: scale.value },
      ],
    })),
  };
}
