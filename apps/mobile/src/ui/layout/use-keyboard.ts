import { Keyboard, Platform, useWindowDimensions, type KeyboardEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

// A header, one field and a footer.
const MIN_FORM_HEIGHT = 260;

// Tracked from launch, because Android sends no event when focus moves under an open keyboard.
// A `KeyboardAvoidingView` that mounts then, in a new sheet or screen, stays behind the keyboard.
const useReportedHeight = create<number | null>((setHeight) => {
  function animateToHeight(event: KeyboardEvent, height: number | null): void {
    Keyboard.scheduleLayoutAnimation(event);
    setHeight(height);
  }
  // Only iOS sends the first two.
  Keyboard.addListener('keyboardWillShow', (event) =>
    animateToHeight(event, event.endCoordinates.height),
  );
  Keyboard.addListener('keyboardWillHide', (event) => animateToHeight(event, null));
  Keyboard.addListener('keyboardDidShow', (event) => setHeight(event.endCoordinates.height));
  Keyboard.addListener('keyboardDidHide', () => setHeight(null));
  return null;
});

interface KeyboardState {
  /** From the window's bottom edge. 0 while the keyboard is closed. */
  height: number;
  /** The part of the bottom safe-area inset that the keyboard does not cover. */
  uncoveredInset: number;
  /** False if a pinned header would leave no room for the focused field, as in landscape. */
  leavesRoomForHeader: boolean;
}

export function useKeyboard(): KeyboardState {
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const reportedHeight = useReportedHeight();
  // Android reports the height above its navigation bar.
  const unreportedHeight = Platform.OS === 'android' ? insets.bottom : 0;
  const height = reportedHeight === null ? 0 : reportedHeight + unreportedHeight;
  return {
    height,
    uncoveredInset: Math.max(insets.bottom - height, 0),
    leavesRoomForHeader: height === 0 || windowHeight - insets.top - height >= MIN_FORM_HEIGHT,
  };
}
