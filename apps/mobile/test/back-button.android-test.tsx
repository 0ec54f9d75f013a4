import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Modal } from 'react-native';
import { buildProfile } from '../../../test/support/entities';
import { createNativePhone } from './native-phone';
import { PHONE_FRAME, renderApp, waitForContent } from './render-app';

const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();

afterEach(() => exitApp.mockClear());

describe.each([
  { layout: 'one pane', frame: PHONE_FRAME },
  { layout: 'two panes', frame: { ...PHONE_FRAME, width: 1180 } },
])('with $layout', ({ frame }) => {
  let getNavigator;

  async function runAction(action) {
    await act(async () => action());
    await waitForContent(frame);
  }

  /** An open Modal is a dialog window, which receives the key in place of the activity. */
  function pressBack() {
    const modal = screen.UNSAFE_queryByType(Modal);
    return runAction(() =>
      modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
    );
  }

  const openScreen = (name) => runAction(() => getNavigator().open(name));
  const pressButton = (label) => runAction(() => fireEvent.press(screen.getByText(label)));
  const getInput = (label) =>
    screen.getAllByLabelText(label).find(({ type }) => type === 'TextInput');
  const typeText = (label, text) => runAction(() => fireEvent.changeText(getInput(label), text));

  async function openWeightSheet() {
    await openScreen('ScaleMeasure');
    await pressButton('Enter weight by hand');
  }

  async function pressBackOnTypedInquiry() {
    await openScreen('NewInquiry');
    await typeText('Your question', 'My scale');
    await pressBack();
  }

  beforeEach(async () => {
    const phone = await createNativePhone();
    await phone.store.write((writer) => writer.create('profile', buildProfile()));
    getNavigator = await renderApp(phone);
    await waitForContent(frame);
  });

  test('Back on Home leaves the app', async () => {
    await pressBack();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test('Back on another tab returns to Home', async () => {
    await runAction(() => getNavigator().openTab('My'));
    await pressBack();
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('Back closes a pushed screen and keeps its tab', async () => {
    await runAction(() => getNavigator().openTab('My'));
    await openScreen('NewInquiry');
    await pressBack();
    expect(screen.queryByText('Your question')).not.toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'My' })).toBeSelected();
  });

  test('Back closes a sheet and keeps its screen', async () => {
    await openWeightSheet();
    await pressBack();
    expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0);
    expect(screen.getByText('Enter weight by hand')).toBeOnTheScreen();
  });

  test('Back asks before it discards what was typed in a sheet', async () => {
    await openWeightSheet();
    await typeText('Weight', '64.2');
    await pressBack();
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('Discard closes a screen that has typed text', async () => {
    await pressBackOnTypedInquiry();
    await pressButton('Discard');
    expect(screen.queryByText('Your question')).not.toBeOnTheScreen();
  });

  test('a second Back cancels the question and keeps the typed text', async () => {
    await pressBackOnTypedInquiry();
    await pressBack();
    expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen();
    expect(getInput('Your question')).toHaveDisplayValue('My scale');
  });
});
