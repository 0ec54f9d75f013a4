import { clamp } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../display/text';
import { useTheme } from '../theme/theme';
import { RADIUS } from '../theme/tokens';
import type { PointDescription } from './chart-data';
import { PLOT_INSET, toPixelX, toPixelY, type ChartLayout } from './chart-layout';

const MARKER_SIZE = 14;

interface ChartReadoutProps extends PointDescription {
  layout: ChartLayout;
  x: number;
  y: number;
}

/** Marks one point, and names it on the side of the plot that the point is not on. */
export function ChartReadout({ layout, x, y, title, caption }: ChartReadoutProps): ReactNode {
  const { colors } = useTheme();
  const { width, height } = layout;
  const left = toPixelX(layout, x);
  const top = toPixelY(layout, y);
  const fraction = clamp(left / width, 0, 1);
  return (
    <View
      style={[
        styles.overlay,
        { width, height, alignItems: top < height * 0.35 ? 'flex-end' : 'flex-start' },
      ]}
    >
      <View style={[styles.cursor, { left, backgroundColor: colors.muted }]} />
      <View
        style={[
          styles.marker,
          { left, top, backgroundColor: colors.card, borderColor: colors.strong },
        ]}
      />
      <View style={{ flexGrow: fraction }} />
      <View role="tooltip" style={[styles.label, { backgroundColor: colors.ink }]}>
        <Text variant="label" color="on" align="center">
          {title}
        </Text>
        <Text variant="micro" color="on" align="center">
          {caption}
        </Text>
      </View>
      <View style={{ flexGrow: 1 - fraction }} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', flexDirection: 'row', pointerEvents: 'none' },
  cursor: { position: 'absolute', top: PLOT_INSET, bottom: PLOT_INSET, width: 1 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderRadius: RADIUS.full,
  },
  label: { flexShrink: 1, paddingHorizontal: 12, paddingVertical: 6, borderRadius: RADIUS.icon },
});
