import { act, render, screen } from '@testing-library/react-native';
import { GestureDetector, GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { GestureSurface } from '../src/ui/chart/gesture-surface';

const LAYOUT = { width: 300, height: 200, pixelsPerUnit: 10, drawnRange: { min: 0, max: 90 } };

const getGesture = () => screen.UNSAFE_getByType(GestureDetector).props.gesture;

function renderSurface(onShift = jest.fn()) {
  const pan = { limits: { min: -20, max: 0 }, onShift };
  render(<GestureSurface layout={LAYOUT} pan={pan} onPoint={jest.fn()} />, {
    wrapper: GestureHandlerRootView,
  });
}

function dragBy(translationX) {
  const [drag] = getGesture().toGestureArray();
  const events = [State.BEGAN, State.ACTIVE, State.ACTIVE, State.END].map((state) => ({
    state,
    translationX,
  }));
  return act(async () => fireGestureHandler(drag, events));
}

test('a drag to the right moves the viewport back by whole units', async () => {
  const onShift = jest.fn();
  renderSurface(onShift);
  await dragBy(52);
  expect(onShift.mock.calls).toEqual([[-5]]);
});

test('a drag does not replace the gesture that is being recognised', async () => {
  renderSurface();
  const gesture = getGesture();
  await dragBy(52);
  expect(getGesture()).toBe(gesture);
});
