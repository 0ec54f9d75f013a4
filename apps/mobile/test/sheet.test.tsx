import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { showFailureToast } from '../src/ui/feedback/toast';
import { Sheet } from '../src/ui/layout/sheet';

test('a failed save is shown inside an open sheet, which covers the toast', async () => {
  await render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Sheet title="New food" onClose={jest.fn()} />
    </SafeAreaInsetsContext>,
  );
  await act(async () => showFailureToast());
  expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
});
