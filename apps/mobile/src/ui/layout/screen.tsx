import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Boundary } from '../feedback/boundary';
import { ToneContext, useTheme } from '../theme/theme';
import { CARD_GAP, GUTTER, type Tone } from '../theme/tokens';
import { HeroSurface } from './card';
import { FormScrollView } from './form-scroll-view';
import { PinnedHeader } from './pinned-header';
import { useKeyboard } from './use-keyboard';

const NARROW_CONTENT_WIDTH = 480;

/** True above the tab bar, which already covers the bottom safe area. A tab's own screen has no text field. */
export const HasTabBarContext = createContext(false);

interface ScreenProps {
  header?: ReactNode;
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  tone?: Tone | 'hero';
  /** Set to false when `children` is a list that scrolls itself. */
  scroll?: boolean;
  /** Limits the width on a tablet, for a screen outside the two panes. */
  narrow?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  tone = 'body',
  scroll = true,
  narrow,
  children,
}: ScreenProps): ReactNode {
  const { colors } = useTheme('neutral');
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboard();
  const hasTabBar = use(HasTabBarContext);
  const bottomInset = hasTabBar ? 0 : keyboard.uncoveredInset;
  const Surface = tone === 'hero' ? HeroSurface : View;
  const widthStyle = narrow && styles.narrow;
  const footerSurface = tone !== 'hero' && {
    backgroundColor: colors.card,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  };

  return (
    <ToneContext value={tone}>
      <Surface
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingBottom: hasTabBar ? 0 : keyboard.height,
            backgroundColor: colors.page,
          },
        ]}
      >
        {header ? (
          <PinnedHeader>
            <View style={[styles.header, widthStyle]}>{header}</View>
          </PinnedHeader>
        ) : null}
        <Boundary>
          {scroll ? (
            <FormScrollView
              contentContainerStyle={[
                styles.content,
                widthStyle,
                { paddingBottom: GUTTER + (footer ? 0 : bottomInset) },
              ]}
            >
              {children}
            </FormScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
        </Boundary>
        {footer ? (
          <View style={[footerSurface, { paddingBottom: bottomInset }]}>
            <View style={[styles.footer, widthStyle]}>{footer}</View>
          </View>
        ) : null}
      </Surface>
    </ToneContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 8 },
  content: { flexGrow: 1, gap: CARD_GAP, paddingHorizontal: GUTTER, paddingTop: 2 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: CARD_GAP,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  narrow: { width: '100%', maxWidth: NARROW_CONTENT_WIDTH, alignSelf: 'center' },
});
