import { act, renderHook } from '@testing-library/react-native';
import { useOverlay } from './useOverlay';

function openOverlay() {
  const { result: overlay } = renderHook(useOverlay);
  act(() => overlay.current.open());
  return overlay;
}

test('an action waits until its overlay has left the screen', () => {
  const [overlay, action] = [openOverlay(), jest.fn()];
  act(() => overlay.current.closeThen(action));
  expect(action).not.toHaveBeenCalled();
  overlay.current.props.onClosed();
  expect(action).toHaveBeenCalledTimes(1);
});

test('after an overlay that was closed during a slow call, it runs at once and never again', () => {
  const [overlay, action] = [openOverlay(), jest.fn()];
  const { closeThen } = overlay.current;
  const dismiss = () => {
    act(() => overlay.current.close());
    overlay.current.props.onClosed();
  };
  dismiss();
  closeThen(action);
  expect(action).toHaveBeenCalledTimes(1);
  act(() => overlay.current.open());
  dismiss();
  expect(action).toHaveBeenCalledTimes(1);
});
