import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

const partsOf = gesture => gesture.gestures?.flatMap(partsOf) ?? [gesture];

/** Gives the movement to each gesture of that type in the view's nearest detector. */
async function fire(testID, type, start, end) {
  let detector = await screen.findByTestId(testID);
  while (!detector.props.gesture) detector = detector.parent;
  const events = [
    { state: State.BEGAN, ...start },
    { state: State.ACTIVE, ...start },
    { state: State.ACTIVE, ...end },
    { state: State.END, ...end },
  ];
  const gestures = partsOf(detector.props.gesture).filter(gesture => gesture.type === type);
  await act(async () => gestures.forEach(gesture => fireGestureHandler(gesture, events)));
}

/** A negative distance goes to the left. */
export const swipe = (testID, translationX) =>
  fire(testID, 'PanGestureHandler', { translationX: 0 }, { translationX, velocityX: 0 });

export const pinch = (testID, scale) =>
  fire(testID, 'PinchGestureHandler', { scale: 1 }, { scale });
