import { createContext, type ReactNode, use, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from '../theme/theme';

const TWO_PANE_MIN_WIDTH = 740;
const TWO_CARD_MIN_WIDTH = 340;
const LARGE_FONT_SCALE = 1.3;

const WidthContext = createContext(0);

interface WindowLayout {
  /** A rail, a list pane and a detail pane fit side by side. */
  isTwoPane: boolean;
  /** Cards that normally share a row must stack. */
  shouldStackCards: boolean;
}

/** Measures the space that the app has, which split-screen makes smaller than the display. */
export function WindowLayoutProvider({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState<number>();
  return (
    <View
      style={{ flex: 1, backgroundColor: colors.page }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <WidthContext value={width ?? TWO_CARD_MIN_WIDTH}>{children}</WidthContext>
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
