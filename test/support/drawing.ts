import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { State } from 'react-native-gesture-handler';

/** Drags a finger through `points` on the `DrawingSurface` that has `label`. */
export async function dragFinger(label, [start, ...points]) {
  await screen.findByLabelText(label);
  await act(async () =>
    fireGestureHandler(getByGestureTestId(label), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      ...points.map(point => ({ state: State.ACTIVE, ...point })),
      { state: State.END },
    ]),
  );
}
