import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../buttons/button';
import { IconButton } from '../buttons/icon-button';
import { Touchable } from '../buttons/touchable';
import { Icon, IconBadge } from '../display/icon';
import { Text } from '../display/text';
import { t } from '../strings';
import { ToneContext } from '../theme/theme';
import type { KindTone } from '../theme/tokens';
import { Card } from './card';
import { Row } from './stack';

interface KindCardProps {
  title: string;
  icon: LucideIcon;
  tone: KindTone;
  /** Opens the detail screen. */
  onOpen: () => void;
  onRecord: () => void;
}

/** A Home card that summarizes one record kind. */
export function KindCard({
  title,
  icon,
  tone,
  onOpen,
  onRecord,
  recordLabel,
  children,
}: KindCardProps & { recordLabel: string; children: ReactNode }): ReactNode {
  return (
    <ToneContext value={tone}>
      <View role="group" aria-label={title} style={styles.fill}>
        <Card gap={2} onPress={onOpen} style={styles.fill}>
          <Row gap={4} style={styles.title}>
            <Icon icon={icon} size={16} color="strong" />
            <Text variant="smallLabel" color="strong" numberOfLines={1}>
              {title}
            </Text>
          </Row>
          {children}
        </Card>
        <View style={styles.corner}>
          <IconButton icon={Plus} label={recordLabel} fill="tint" size={32} onPress={onRecord} />
        </View>
      </View>
    </ToneContext>
  );
}

export function RecordNowButton({
  title,
  variant = 'tint',
  onPress,
}: {
  title: string;
  variant?: 'tint' | 'strong';
  onPress: () => void;
}): ReactNode {
  return (
    <Button
      compact
      variant={variant}
      icon={Plus}
      label={t('recordNow')}
      accessibleName={t('recordNowFor', { title })}
      onPress={onPress}
    />
  );
}

export function EmptyKindCard({
  title,
  icon,
  tone,
  onOpen,
  onRecord,
  prompt,
}: KindCardProps & { prompt: string }): ReactNode {
  return (
    <ToneContext value={tone}>
      <Card role="group" aria-label={title} gap={12} style={[styles.fill, styles.empty]}>
        <Touchable onPress={onOpen} style={[styles.fill, styles.emptyBody]}>
          <Row gap={8}>
            <IconBadge icon={icon} size={28} fill="strong" shape="circle" />
            <Text variant="label" numberOfLines={1}>
              {title}
            </Text>
          </Row>
          <Text variant="caption" color="muted">
            {prompt}
          </Text>
        </Touchable>
        <RecordNowButton title={title} onPress={onRecord} />
      </Card>
    </ToneContext>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  title: { minHeight: 20, marginRight: 26, marginBottom: 8 },
  corner: { position: 'absolute', top: 4, right: 4 },
  empty: { padding: 14 },
  emptyBody: { gap: 6 },
});
