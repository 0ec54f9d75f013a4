import { debounce } from 'es-toolkit/function';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Touchable } from '../buttons/touchable';
import { Text } from '../display/text';
import { Row } from '../layout/stack';
import { useKeyboard } from '../layout/use-keyboard';
import { t } from '../strings';
import { useTheme } from '../theme/theme';
import { GUTTER, HEIGHT, RADIUS } from '../theme/tokens';

const VISIBLE_MS = 6000;
const FOOTER_CLEARANCE = 88;

interface ToastOptions {
  onUndo?: () => void;
}

export function showToast(message: string, options: ToastOptions = {}): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ type: 'message', text1: message, props: options, visibilityTime: VISIBLE_MS });
}

const failureListeners = new Set<() => void>();

export function showFailureToast(): void {
  showToast(t('saveFailed'));
  for (const listener of failureListeners) listener();
}

/** True while the failure toast is visible. A sheet covers the toast, and must repeat its message. */
export function useHasRecentFailure(): boolean {
  const [hasFailure, setHasFailure] = useState(false);
  useEffect(() => {
    const scheduleReset = debounce(() => setHasFailure(false), VISIBLE_MS);
    function handleFailure(): void {
      setHasFailure(true);
      scheduleReset();
    }
    failureListeners.add(handleFailure);
    return () => {
      failureListeners.delete(handleFailure);
      scheduleReset.cancel();
    };
  }, []);
  return hasFailure;
}

function ToastBar({
  text1,
  isVisible,
  hide,
  props: { onUndo },
}: ToastConfigParams<ToastOptions>): ReactNode {
  const { colors } = useTheme();
  if (!isVisible) return null;
  return (
    <Row role="status" style={[styles.bar, { backgroundColor: colors.ink }]}>
      <Text color="on" grow style={styles.message}>
        {text1}
      </Text>
      {onUndo && (
        <Touchable
          style={styles.undo}
          onPress={() => {
            hide();
            onUndo();
          }}
        >
          <Text variant="row" color="on">
            {t('undo')}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: (params: ToastConfigParams<ToastOptions>) => <ToastBar {...params} />,
};

export function ToastHost(): ReactNode {
  const keyboard = useKeyboard();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      // The library ignores Android's keyboard, and covers the footer above that of iOS.
      avoidKeyboard={false}
      bottomOffset={keyboard.height + keyboard.uncoveredInset + FOOTER_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  bar: { width: '92%', maxWidth: 440, borderRadius: RADIUS.tile },
  message: { paddingHorizontal: GUTTER, paddingVertical: 14 },
  undo: { minHeight: HEIGHT.touchTarget, justifyContent: 'center', paddingHorizontal: GUTTER },
});
