import { Card, Row, Text } from '@bht/mobile/src/ui';
import type { ReactNode } from 'react';
import { Switch } from 'react-native';

export function PanelSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Card role="group" aria-label={title} style={{ borderRadius: 16 }}>
      <Text variant="label" color="strong">
        {title}
      </Text>
      {children}
    </Card>
  );
}

export function PanelSwitch({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}): ReactNode {
  return (
    <Row gap={8}>
      <Text grow>{label}</Text>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </Row>
  );
}
