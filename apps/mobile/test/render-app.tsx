import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native/pure';
import { useNavigator } from '../src/navigation';
import { createApp } from '../src/shell/create-app';

export const WAIT_OPTIONS = { timeout: 90_000 };
export const PHONE_FRAME = { x: 0, y: 0, width: 390, height: 844 };

const waitForLoading = () =>
  waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0), WAIT_OPTIONS);

/** No layout engine runs here, so each view that measures itself is given `frame`. */
export async function waitForContent(frame = PHONE_FRAME) {
  await waitForLoading();
  await act(async () => {
    for (const { props } of screen.root.findAll(
      (node) => node.type === 'View' && node.props.onLayout,
    )) {
      props.onLayout({ persist: () => undefined, nativeEvent: { layout: frame } });
    }
  });
  await waitForLoading();
}

/** Renders the whole app on `phone`, and returns a function that gets its current navigator. */
export async function renderApp(phone, additionalFeatures = []) {
  const captureNavigator = jest.fn();
  function NavigatorProbe() {
    captureNavigator(useNavigator());
    return null;
  }

  const App = createApp(phone, [
    ...additionalFeatures,
    { name: 'probe', NavigationListener: NavigatorProbe },
  ]);
  render(<App />);
  const provider = await waitFor(
    () => screen.UNSAFE_getByType('RNCSafeAreaProvider'),
    WAIT_OPTIONS,
  );
  fireEvent(provider, 'insetsChange', {
    nativeEvent: { frame: PHONE_FRAME, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
  });
  await waitFor(() => expect(captureNavigator).toHaveBeenCalled(), WAIT_OPTIONS);
  await waitForContent();
  return () => captureNavigator.mock.lastCall[0];
}
