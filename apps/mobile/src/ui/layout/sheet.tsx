import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../buttons/icon-button';
import { Text } from '../display/text';
import { Boundary } from '../feedback/boundary';
import { t } from '../strings';
import { ToneContext, useTheme } from '../theme/theme';
import { CARD_GAP, GUTTER, RADIUS, SCRIM_COLOR, type Tone } from '../theme/tokens';
import { Column, Row } from './stack';
import { useWindowLayout } from './window-layout';

interface SheetProps {
  title: string;
  subtitle?: string;
  tone?: Tone;
  onClose: () => void;
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet on a phone and a dialog on a tablet. It is open for as long as it is mounted. */
export function Sheet({
  title,
  subtitle,
  tone = 'body',
  onClose,
  footer,
  children,
}: SheetProps): ReactNode {
  const { colors } = useTheme(tone);
  const { isTwoPane } = useWindowLayout();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <ToneContext value={tone}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.scrim,
            { paddingTop: insets.top + GUTTER, justifyContent: isTwoPane ? 'center' : 'flex-end' },
          ]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <View
            style={[
              styles.sheet,
              { backgroundColor: colors.page },
              isTwoPane ? styles.dialog : { paddingBottom: insets.bottom },
            ]}
          >
            <Row gap={8} style={styles.header}>
              <Column grow>
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="caption" color="muted">
                    {subtitle}
                  </Text>
                ) : null}
              </Column>
              <IconButton icon={X} label={t('close')} onPress={onClose} />
            </Row>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <Boundary>{children}</Boundary>
            </ScrollView>
            {footer ? <Row style={styles.content}>{footer}</Row> : null}
          </View>
        </KeyboardAvoidingView>
      </ToneContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: SCRIM_COLOR },
  sheet: {
    flexShrink: 1,
    width: '100%',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  dialog: { maxWidth: 440, marginBottom: GUTTER, borderRadius: RADIUS.card },
  header: { padding: GUTTER, paddingLeft: 20, paddingBottom: 12 },
  content: { gap: CARD_GAP, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});
