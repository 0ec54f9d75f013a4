import { isNil } from 'es-toolkit/predicate';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { isValidElement, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { Button } from '../buttons/button';
import { Touchable } from '../buttons/touchable';
import { Column, Row } from '../layout/stack';
import { useHasLargeText } from '../layout/use-large-text';
import { useTheme } from '../theme/theme';
import type { Tone } from '../theme/tokens';
import { Icon, IconBadge } from './icon';
import { Text } from './text';

interface ListRowProps {
  title: string;
  caption?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** Non-interactive content at the end of the row. Replaces the chevron. */
  value?: ReactNode;
  /** A control of its own, outside the row's press target. */
  action?: ReactNode;
  onPress?: () => void;
}

function isWideControl(control: ReactNode): boolean {
  return isValidElement(control) && (control.type === Button || control.type === Switch);
}

export function ListRow({
  title,
  caption,
  icon,
  tone,
  leading,
  value,
  action,
  onPress,
}: ListRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {leading ?? (icon && !hasLargeText && <IconBadge icon={icon} tone={tone} />)}
      <Column grow>
        <Text variant="row">{title}</Text>
        {caption ? (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        ) : null}
        {hasLargeText && <Row>{value}</Row>}
      </Column>
      {!hasLargeText && value}
      {isNil(value) && onPress && !action && <Icon icon={ChevronRight} color="muted" />}
    </>
  );
  const isActionBelow = hasLargeText && isWideControl(action);
  const contentStyle = [styles.content, isActionBelow && styles.fullWidth];
  return (
    <Row wrap={isActionBelow} style={styles.row}>
      {onPress ? (
        <Touchable style={contentStyle} onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {isActionBelow ? <View style={styles.actionBelow}>{action}</View> : action}
    </Row>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'caption' | 'icon' | 'tone'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps): ReactNode {
  const { colors } = useTheme(row.tone);
  return (
    <ListRow
      {...row}
      action={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ true: colors.glow, false: colors.line }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 8 },
  fullWidth: { flexBasis: '100%' },
  actionBelow: { paddingBottom: 12 },
  content: {
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 60,
    paddingVertical: 10,
  },
});
