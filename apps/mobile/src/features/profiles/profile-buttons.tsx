import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  Column,
  HEIGHT,
  Icon,
  RADIUS,
  Row,
  Text,
  Touchable,
  useHasLargeText,
  useTheme,
} from '../../ui';
import { ProfileAvatar } from './profile-avatar';
import { ProfileSwitcherSheet } from './profile-switcher-sheet';
import { useSelection } from './selection';
import { t } from './strings';

function SwitcherButton({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  const { profile } = useSelection();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('switchProfileFrom', { name: profile.name })}
        onPress={() => setIsOpen(true)}
        style={[styles.button, style]}
      >
        {children}
      </Touchable>
      {isOpen && <ProfileSwitcherSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** The large switcher of the Home header. */
export function ProfileHeaderButton({ caption }: { caption: string }): ReactNode {
  const { profile } = useSelection();
  return (
    <SwitcherButton style={styles.header}>
      <ProfileAvatar profile={profile} />
      <Column grow>
        <Row gap={4}>
          <Text variant="heading" numberOfLines={1}>
            {profile.name}
          </Text>
          <Icon icon={ChevronDown} size={18} color="muted" />
        </Row>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </Column>
    </SwitcherButton>
  );
}

/** The compact switcher of the other tabs' headers. */
export function ProfilePill(): ReactNode {
  const { profile } = useSelection();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <SwitcherButton style={[styles.pill, { backgroundColor: colors.card }]}>
      <ProfileAvatar profile={profile} size={32} />
      {!hasLargeText && (
        <Text variant="label" numberOfLines={1}>
          {profile.name}
        </Text>
      )}
      <Icon icon={ChevronDown} size={16} color="muted" />
    </SwitcherButton>
  );
}

/** The switcher of a pushed screen's header. */
export function ProfileAvatarButton(): ReactNode {
  const { profile } = useSelection();
  return (
    <SwitcherButton>
      <ProfileAvatar profile={profile} />
    </SwitcherButton>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', minHeight: HEIGHT.touchTarget },
  header: { flex: 1, gap: 12 },
  pill: { flexShrink: 1, gap: 6, paddingLeft: 6, paddingRight: 12, borderRadius: RADIUS.full },
});
