import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../display/text';
import { Row } from '../layout/stack';
import { useTheme } from '../theme/theme';
import type { ChartSeries } from './chart-data';

const SWATCH_STYLES = {
  line: { width: 14, height: 3, borderRadius: 2 },
  bar: { width: 8, height: 10, borderRadius: 2 },
  dots: { width: 6, height: 6, borderRadius: 3 },
};

function LegendItem({
  series,
  color,
}: {
  series: ChartSeries;
  color: 'strong' | 'glow';
}): ReactNode {
  const { colors } = useTheme(series.tone);
  return (
    <Row gap={4}>
      <View style={[SWATCH_STYLES[series.shape], { backgroundColor: colors[color] }]} />
      <Text variant="micro" color="muted">
        {series.label}
      </Text>
    </Row>
  );
}

export function ChartLegend({
  main,
  secondary,
}: {
  main: ChartSeries;
  secondary: ChartSeries[];
}): ReactNode {
  return (
    <Row wrap justify="center" style={{ columnGap: 12, rowGap: 2 }}>
      <LegendItem series={main} color="strong" />
      {secondary.map((series) => (
        <LegendItem key={series.label} series={series} color="glow" />
      ))}
    </Row>
  );
}
