import { act, fireEvent, screen } from '@testing-library/react-native/pure';
import { useState } from 'react';
import { buildProfile } from '../../../test/support/entities';
import { Screen, Text, TextField } from '../src/ui';
import { createNativePhone } from './native-phone';
import { renderApp, WAIT_OPTIONS, waitForContent } from './render-app';

let isFaulty;
let getNavigator;
let reportError;

function Faulty({ name }) {
  if (isFaulty) throw new Error(`${name} failed`);
  return <Text>{`${name} works`}</Text>;
}

function FaultyForm() {
  const [memo, setMemo] = useState('');
  return (
    <Screen>
      <TextField label="Memo" value={memo} onChange={setMemo} />
      {memo !== '' && <Faulty name="form" />}
    </Screen>
  );
}

const FAULTY_FEATURE = {
  name: 'faulty',
  Background: () => <Faulty name="background" />,
  homeCards: [{ id: 'faulty', section: 'top', Component: () => <Faulty name="card" /> }],
  screens: { FaultyScreen: () => <Faulty name="screen" />, FaultyForm },
};

const findText = (text) => screen.findByText(text, {}, WAIT_OPTIONS);

async function openScreen(name) {
  await act(async () => getNavigator().open(name));
  await waitForContent();
}

async function pressButton(label) {
  const button = await findText(label);
  await act(async () => fireEvent.press(button));
  await waitForContent();
}

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  isFaulty = true;
  const phone = await createNativePhone();
  reportError = jest.spyOn(phone.monitoring, 'reportError').mockImplementation(() => undefined);
  await phone.store.write((writer) => writer.create('profile', buildProfile()));
  getNavigator = await renderApp(phone, [FAULTY_FEATURE]);
});

afterEach(() => screen.unmount());

test('a failed background task is reported', () => {
  expect(reportError.mock.calls.map(([error]) => error.message)).toContain('background failed');
});

test('a failed card leaves the other cards on Home', () => {
  expect(screen.getAllByText('This part could not be shown.')).toHaveLength(1);
  expect(screen.getAllByLabelText(/^Record now/)).toHaveLength(5);
});

test('a failed card is shown again on request', async () => {
  isFaulty = false;
  await pressButton('Try again');

  expect(screen.getAllByText('card works')).toHaveLength(1);
});

test('a failed screen leads back to Home', async () => {
  await openScreen('FaultyScreen');
  await pressButton('Go back');

  expect(screen.queryByText('Something went wrong')).toBeNull();
  expect(screen.getAllByLabelText('Record now: Weight')).toHaveLength(1);
});

test('a form whose content failed keeps what was typed', async () => {
  await openScreen('FaultyForm');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Memo'), 'Slept well'));
  await findText('Something went wrong');
  isFaulty = false;
  await pressButton('Try again');

  expect(screen.getByLabelText('Memo').props.value).toBe('Slept well');
});
