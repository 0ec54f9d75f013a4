import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { sumBy } from 'es-toolkit/math';
import {
  DeviceEventEmitter,
  Dimensions,
  Platform,
  ScrollView,
  StyleSheet,
  Text,
} from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { ToastHost } from '../src/ui/feedback/toast';
import { Screen } from '../src/ui/layout/screen';
import { Sheet } from '../src/ui/layout/sheet';
import { WindowLayoutProvider } from '../src/ui/layout/window-layout';

const PORTRAIT = { width: 390, height: 844, insets: { top: 47, right: 0, bottom: 34, left: 0 } };
const LANDSCAPE = { width: 720, height: 360, insets: { top: 0, right: 48, bottom: 21, left: 47 } };
const TABLET = { width: 1180, height: 820, insets: { top: 24, right: 0, bottom: 60, left: 0 } };

/** Renders `element` once the window is measured, because an open sheet locks the layout. */
async function renderOnDisplay({ width, height, insets }, element) {
  const size = { width, height, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
  const wrapper = ({ children }) => (
    <SafeAreaInsetsContext value={insets}>
      <WindowLayoutProvider>{children}</WindowLayoutProvider>
    </SafeAreaInsetsContext>
  );
  render(<></>, { wrapper });
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: size } });
  await screen.rerenderAsync(element);
}

/** Sends what each platform sends for a keyboard whose top edge is `coveredHeight` above the window's bottom. */
function showKeyboard({ insets }, coveredHeight) {
  const [name, height] = Platform.select({
    ios: ['keyboardWillShow', coveredHeight],
    android: ['keyboardDidShow', coveredHeight - insets.bottom],
  });
  act(() => DeviceEventEmitter.emit(name, { endCoordinates: { height } }));
}

function hideKeyboard() {
  const name = Platform.select({ ios: 'keyboardWillHide', android: 'keyboardDidHide' });
  act(() => DeviceEventEmitter.emit(name, {}));
}

function listAncestorStyles(text) {
  const styles = [];
  for (let node = screen.getByText(text).parent; node; node = node.parent) {
    if (typeof node.type === 'string') styles.push(StyleSheet.flatten(node.props.style) || {});
  }
  return styles;
}

/** No layout engine runs here, so this adds up the spacing between `text` and the window's `edge`. */
function getSpacing(text, edge) {
  return sumBy(
    listAncestorStyles(text),
    (style) => (style[`padding${edge}`] ?? 0) + (style[`margin${edge}`] ?? 0),
  );
}

const isCollapsed = (text) => listAncestorStyles(text).some(({ height }) => height === 0);

afterEach(hideKeyboard);

describe.each([
  {
    name: 'a screen',
    form: <Screen header={<Text>Title</Text>} footer={<Text>Save</Text>} />,
    footerGap: 0,
  },
  { name: 'a sheet', form: <Sheet title="Title" footer={<Text>Save</Text>} />, footerGap: 16 },
])('$name', ({ form, footerGap }) => {
  test('keeps its title below the notch', async () => {
    await renderOnDisplay(PORTRAIT, form);
    expect(getSpacing('Title', 'Top')).toBeGreaterThan(47);
  });

  test('puts Save directly above the keyboard', async () => {
    await renderOnDisplay(PORTRAIT, form);
    showKeyboard(PORTRAIT, 336);
    expect(getSpacing('Save', 'Bottom')).toBe(336 + footerGap);
  });

  test('avoids a keyboard that was open before it', async () => {
    showKeyboard(PORTRAIT, 336);
    await renderOnDisplay(PORTRAIT, form);
    expect(getSpacing('Save', 'Bottom')).toBe(336 + footerGap);
  });

  test('puts Save above the home bar once the keyboard closes', async () => {
    await renderOnDisplay(PORTRAIT, form);
    showKeyboard(PORTRAIT, 336);
    hideKeyboard();
    expect(getSpacing('Save', 'Bottom')).toBe(34 + footerGap);
  });

  test.each([
    { orientation: 'portrait', display: PORTRAIT, expected: false },
    { orientation: 'landscape', display: LANDSCAPE, expected: true },
  ])(
    'collapses its header for a $orientation keyboard: $expected',
    async ({ display, expected }) => {
      await renderOnDisplay(display, form);
      showKeyboard(display, 200);
      expect(isCollapsed('Title')).toBe(expected);
    },
  );

  describe('with a focused input', () => {
    let scrollView;

    function focusInput({ top, height }) {
      const target = { measureLayout: (_ancestor, onSuccess) => onSuccess(0, top, 300, height) };
      fireEvent(scrollView, 'focus', { target, stopPropagation: jest.fn() });
    }

    function openKeyboardOverViewport() {
      showKeyboard(PORTRAIT, 336);
      fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });
    }

    beforeEach(async () => {
      await renderOnDisplay(PORTRAIT, form);
      scrollView = screen.UNSAFE_getByType(ScrollView);
      // The preset's ScrollView sets no refs, and shares one `scrollTo` between its instances.
      scrollView.props.innerViewRef.current = {};
      scrollView.instance.scrollTo.mockClear();
      fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 600 } } });
    });

    test.each([
      { name: 'a covered input', top: 500, height: 50, expected: [[{ y: 326 }]] },
      { name: 'the top of a tall input', top: 200, height: 400, expected: [[{ y: 200 }]] },
      { name: 'nothing if the input is in view', top: 100, height: 50, expected: [] },
    ])('scrolls to $name when the keyboard opens', ({ expected, ...input }) => {
      focusInput(input);
      openKeyboardOverViewport();
      expect(scrollView.instance.scrollTo.mock.calls).toEqual(expected);
    });

    test('scrolls when focus moves under the open keyboard', () => {
      openKeyboardOverViewport();
      focusInput({ top: 500, height: 50 });
      expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ y: 326 });
    });
  });
});

test('a sheet in landscape clears the notch and the navigation bar', async () => {
  await renderOnDisplay(LANDSCAPE, <Sheet title="Title" footer={<Text>Save</Text>} />);
  expect([getSpacing('Save', 'Left'), getSpacing('Save', 'Right')]).toEqual([47, 48]);
});

test("a tablet's dialog clears the taskbar", async () => {
  await renderOnDisplay(TABLET, <Sheet title="Title" footer={<Text>Save</Text>} />);
  expect(getSpacing('Save', 'Bottom')).toBe(60 + 32);
});

test('a toast stays above the keyboard and the footer', async () => {
  await renderOnDisplay(PORTRAIT, <ToastHost />);
  showKeyboard(PORTRAIT, 336);
  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBe(336 + 88);
});
