import { getLocalDay } from '@bht/domain/time';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native/pure';
import { loadSampleFamily } from '../../../dev/sample-family';
import { addTourRecords, loadScreenParams } from '../../../test/support/screen-tour';
import { createTestPhone } from '../../../test/support/test-phone';
import { IS_SESSION_EXPIRED } from '../src/data';
import { useNavigator } from '../src/navigation';
import { createApp } from '../src/shell/create-app';
import { FEATURES } from '../src/shell/features';
import { createNativeTestPorts } from './native-test-ports';

const ROUTE_NAMES = FEATURES.flatMap(({ screens = {} }) => Object.keys(screens));
const TAB_LABELS = FEATURES.flatMap(({ tab }) => tab?.label ?? []);
const WAIT_OPTIONS = { timeout: 90_000 };
const FRAME = { x: 0, y: 0, width: 390, height: 844 };

const consoleError = jest.spyOn(console, 'error');
const captureNavigator = jest.fn();
let paramsByRoute;
let phone;

function NavigatorProbe() {
  captureNavigator(useNavigator());
  return null;
}

/** No layout engine runs here, so each view that measures itself is given the screen's size. */
async function waitForContent() {
  const waitForLoading = () =>
    waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0), WAIT_OPTIONS);
  await waitForLoading();
  await act(async () => {
    for (const { props } of screen.root.findAll(
      (node) => node.type === 'View' && node.props.onLayout,
    )) {
      props.onLayout({ persist: () => undefined, nativeEvent: { layout: FRAME } });
    }
  });
  await waitForLoading();
}

beforeAll(async () => {
  phone = await createTestPhone(createNativeTestPorts());
  await phone.session.signIn({
    account: { id: 'account', email: 'maya@example.com' },
    accessToken: 'a',
    refreshToken: 'r',
  });
  const [profile] = await loadSampleFamily(phone.store, {
    seed: 1,
    profileCount: 4,
    yearCount: 0.1,
    nowMs: Date.now(),
  });
  await phone.store.write(addTourRecords);
  // Otherwise the sign-in screen closes itself.
  await phone.store.write((writer) => writer.setPreference(IS_SESSION_EXPIRED, true));
  paramsByRoute = await loadScreenParams(phone.store.list, {
    profileId: profile.id,
    day: getLocalDay(Date.now()),
  });

  const App = createApp(phone, [{ name: 'probe', NavigationListener: NavigatorProbe }]);
  render(<App />);
  const provider = await waitFor(
    () => screen.UNSAFE_getByType('RNCSafeAreaProvider'),
    WAIT_OPTIONS,
  );
  fireEvent(provider, 'insetsChange', {
    nativeEvent: { frame: FRAME, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
  });
  await waitFor(() => expect(captureNavigator).toHaveBeenCalled(), WAIT_OPTIONS);
  await waitForContent();
});

afterEach(() => consoleError.mockClear());
afterAll(() => screen.unmount());

test.each(ROUTE_NAMES)('the %s screen renders', async (name) => {
  const [navigator] = captureNavigator.mock.lastCall;
  expect(paramsByRoute).toHaveProperty(name);
  await act(async () => navigator.open(name, paramsByRoute[name]));
  await waitForContent();
  const dismissButtonCount = screen.queryAllByLabelText(/^(Back|Close)$/).length;
  await act(async () => navigator.openTab('Home'));

  expect(consoleError).not.toHaveBeenCalled();
  expect(dismissButtonCount).toBeGreaterThan(0);
});

test.each(TAB_LABELS)('the %s tab renders', async (name) => {
  await act(async () => fireEvent.press(screen.getByRole('tab', { name })));
  await waitForContent();

  expect(consoleError).not.toHaveBeenCalled();
  expect(screen.getAllByRole('tab', { name, selected: true })).toHaveLength(1);
});

test('the sign-in screen renders', async () => {
  await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'My' })));
  fireEvent.press(await screen.findByText('Sign out'));
  fireEvent.press(await screen.findByText(/^Sign out and lose/));

  expect(await screen.findAllByText('Email me a code', {}, WAIT_OPTIONS)).toHaveLength(1);
  expect(consoleError).not.toHaveBeenCalled();
});
