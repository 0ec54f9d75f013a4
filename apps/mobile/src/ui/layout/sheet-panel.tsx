import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../buttons/icon-button';
import { Text } from '../display/text';
import { Boundary } from '../feedback/boundary';
import { Notice } from '../feedback/notice';
import { useHasRecentFailure } from '../feedback/toast';
import { t } from '../strings';
import { ToneContext, useTheme } from '../theme/theme';
import { CARD_GAP, GUTTER, RADIUS, SCRIM_COLOR, type Tone } from '../theme/tokens';
import { FormScrollView } from './form-scroll-view';
import { MAX_HEADER_FONT_SCALE, PinnedHeader } from './pinned-header';
import { Column, Row } from './stack';
import { useKeyboard } from './use-keyboard';
import { useWindowLayout } from './window-layout';

export interface SheetProps {
  title: string;
  subtitle?: string;
  tone?: Tone;
  onClose: () => void;
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** One sheet and its scrim. `isCovered` hides it from screen readers while another is on top. */
export function SheetPanel({
  title,
  subtitle,
  tone = 'body',
  onClose,
  footer,
  children,
  isCovered,
}: SheetProps & { isCovered: boolean }): ReactNode {
  const { colors } = useTheme(tone);
  const { isTwoPane } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboard();
  const hasRecentFailure = useHasRecentFailure();
  const placementStyle = isTwoPane
    ? [styles.dialog, { marginBottom: GUTTER + keyboard.uncoveredInset }]
    : {
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: keyboard.uncoveredInset,
      };

  return (
    <ToneContext value={tone}>
      <View
        aria-hidden={isCovered}
        style={[
          StyleSheet.absoluteFill,
          styles.scrim,
          {
            paddingTop: insets.top + GUTTER,
            paddingBottom: keyboard.height,
            justifyContent: isTwoPane ? 'center' : 'flex-end',
          },
        ]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, { backgroundColor: colors.page }, placementStyle]}>
          <PinnedHeader>
            <Row gap={8} style={styles.header}>
              <Column grow>
                <Text
                  role="heading"
                  variant="heading"
                  maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                >
                  {title}
                </Text>
                {subtitle ? (
                  <Text
                    variant="caption"
                    color="muted"
                    maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                  >
                    {subtitle}
                  </Text>
                ) : null}
              </Column>
              <IconButton icon={X} label={t('close')} onPress={onClose} />
            </Row>
          </PinnedHeader>
          <FormScrollView contentContainerStyle={styles.content}>
            <Boundary>{children}</Boundary>
          </FormScrollView>
          {hasRecentFailure && (
            <View style={styles.content}>
              <Notice tone="danger" message={t('saveFailed')} />
            </View>
          )}
          {footer ? <Row style={styles.content}>{footer}</Row> : null}
        </View>
      </View>
    </ToneContext>
  );
}

const styles = StyleSheet.create({
  scrim: { alignItems: 'center', backgroundColor: SCRIM_COLOR },
  sheet: {
    flexShrink: 1,
    width: '100%',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  dialog: { maxWidth: 440, borderRadius: RADIUS.card },
  header: { padding: GUTTER, paddingLeft: 20, paddingBottom: 12 },
  content: { gap: CARD_GAP, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});
