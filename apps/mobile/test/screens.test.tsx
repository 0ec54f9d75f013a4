import { getLocalDay } from '@bht/domain/time';
import { act, fireEvent, screen } from '@testing-library/react-native/pure';
import { loadSampleFamily } from '../../../dev/sample-family';
import { addTourRecords, loadScreenParams } from '../../../test/support/screen-tour';
import { IS_SESSION_EXPIRED } from '../src/data';
import { FEATURES } from '../src/shell/features';
import { createNativePhone } from './native-phone';
import { renderApp, WAIT_OPTIONS, waitForContent } from './render-app';

const ROUTE_NAMES = FEATURES.flatMap(({ screens = {} }) => Object.keys(screens));
const TAB_LABELS = FEATURES.flatMap(({ tab }) => tab?.label ?? []);

const consoleError = jest.spyOn(console, 'error');
let getNavigator;
let paramsByRoute;

beforeAll(async () => {
  const phone = await createNativePhone();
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
  getNavigator = await renderApp(phone);
});

afterEach(() => consoleError.mockClear());
afterAll(() => screen.unmount());

test.each(ROUTE_NAMES)('the %s screen renders', async (name) => {
  const navigator = getNavigator();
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
