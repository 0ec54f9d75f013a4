import { noop } from 'es-toolkit/function';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from '../theme/theme';

const TWO_PANE_MIN_WIDTH = 740;
const TWO_CARD_MIN_WIDTH = 340;
const LARGE_FONT_SCALE = 1.3;

const WidthContext = createContext(0);
const SetLockCountContext = createContext<Dispatch<SetStateAction<number>>>(noop);

interface WindowLayout {
  /** A rail, a list pane and a detail pane fit side by side. */
  isTwoPane: boolean;
  /** Cards that normally share a row must stack. */
  shouldStackCards: boolean;
}

/** Measures the space that the app has, which split-screen makes smaller than the display. */
export function WindowLayoutProvider({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const [measuredWidth, setMeasuredWidth] = useState(TWO_CARD_MIN_WIDTH);
  const [width, setWidth] = useState(measuredWidth);
  const [lockCount, setLockCount] = useState(0);
  if (lockCount === 0 && width !== measuredWidth) setWidth(measuredWidth);
  return (
    <View
      style={{ flex: 1, backgroundColor: colors.page }}
      onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}
    >
      <SetLockCountContext value={setLockCount}>
        <WidthContext value={width}>{children}</WidthContext>
      </SetLockCountContext>
    </View>
  );
}

export function useWindowLayout(): WindowLayout {
  const width = use(WidthContext);
  const { fontScale } = useWindowDimensions();
  return {
    isTwoPane: width >= TWO_PANE_MIN_WIDTH,
    shouldStackCards: width < TWO_CARD_MIN_WIDTH || fontScale >= LARGE_FONT_SCALE,
  };
}

/** Defers a change of layout until the caller unmounts, because it would remount a tab's screen and its sheets. */
export function useLayoutLock(): void {
  const setLockCount = use(SetLockCountContext);
  useEffect(() => {
    setLockCount((count) => count + 1);
    return () => setLockCount((count) => count - 1);
  }, [setLockCount]);
}
