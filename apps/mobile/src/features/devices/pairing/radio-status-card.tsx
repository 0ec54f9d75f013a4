import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Column, HeroCard, IconBadge, Row, Text, useTheme, useWindowLayout } from '../../../ui';

interface RadioStatusCardProps {
  isBusy: boolean;
  title: string;
  message: string;
}

function Spinner(): ReactNode {
  return <ActivityIndicator aria-hidden color={useTheme().colors.ink} />;
}

export function RadioStatusCard({ isBusy, title, message }: RadioStatusCardProps): ReactNode {
  const { shouldStackCards } = useWindowLayout();
  return (
    <HeroCard>
      <Row gap={12}>
        {!shouldStackCards && <IconBadge icon={BluetoothSearching} shape="circle" size={44} />}
        <Column grow aria-live="polite">
          <Text variant="heading">{title}</Text>
        </Column>
        {isBusy && <Spinner />}
      </Row>
      <Text color="muted">{message}</Text>
    </HeroCard>
  );
}
