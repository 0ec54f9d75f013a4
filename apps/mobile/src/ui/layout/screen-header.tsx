import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from '../buttons/icon-button';
import { Text } from '../display/text';
import { t } from '../strings';
import { HEIGHT } from '../theme/tokens';
import { MAX_HEADER_FONT_SCALE } from './pinned-header';
import { Column, Row } from './stack';

interface ScreenHeaderProps {
  title: string;
  /** An entry screen names the person and the day here. */
  subtitle?: string;
  /** `close` for an entry screen, `back` for a detail screen. */
  dismiss?: 'back' | 'close';
  actions?: ReactNode;
}

/** The header of a pushed screen. */
export function ScreenHeader({
  title,
  subtitle,
  dismiss = 'back',
  actions,
}: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Row gap={8}>
      <IconButton
        icon={dismiss === 'back' ? ChevronLeft : X}
        label={t(dismiss)}
        onPress={() => navigation.goBack()}
      />
      <Column grow>
        <Text
          role="heading"
          variant="row"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="muted"
            align="center"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row gap={8} justify="flex-end" style={{ minWidth: HEIGHT.touchTarget }}>
        {actions}
      </Row>
    </Row>
  );
}

/** The header of a tab's first screen. */
export function TabHeader({
  title,
  actions,
}: Pick<ScreenHeaderProps, 'title' | 'actions'>): ReactNode {
  return (
    <Row gap={8} style={{ minHeight: HEIGHT.touchTarget }}>
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        style={{ flexGrow: 1, flexShrink: 0, paddingLeft: 4 }}
      >
        {title}
      </Text>
      {actions}
    </Row>
  );
}

export function SectionHeading({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="heading" style={{ paddingTop: 8, paddingLeft: 4 }}>
      {title}
    </Text>
  );
}
