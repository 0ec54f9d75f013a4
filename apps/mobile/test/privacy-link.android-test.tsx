import { act, renderAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { PrivacyLinkHandler } from '../src/features/privacy';

const PRIVACY_URL = 'bodyhealthtracker://privacy';

function launchApp(initialUrl) {
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  return renderAsync(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <PrivacyLinkHandler />
    </SafeAreaInsetsContext>,
  );
}

test('a plain launch shows no privacy sheet', async () => {
  await launchApp(null);
  expect(screen.toJSON()).toBeNull();
});

test("a launch from Health Connect's link shows the privacy sheet", async () => {
  await launchApp(PRIVACY_URL);
  expect(screen.getByText('Apple Health and Health Connect')).toBeOnTheScreen();
});

test("Health Connect's link shows the privacy sheet in the running app", async () => {
  await launchApp(null);
  const [, listener] = Linking.addEventListener.mock.lastCall;
  await act(async () => listener({ url: PRIVACY_URL }));
  expect(screen.getByText('Apple Health and Health Connect')).toBeOnTheScreen();
});
