import { PET_GIRTH_PARTS, type GirthPart } from '@bht/domain/body';
import { formatQuantity, type DisplayUnit } from '@bht/domain/units';
import { range as listIntegers } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Column, RADIUS, Text, Touchable, useTheme } from '../../ui';
import { FigureDrawing } from './figure-drawing';
import { PERSON_FIGURE, PET_FIGURE, ROW_HEIGHT, type PartMarker } from './figures';
import type { TypedParts } from './girths-form';
import { t } from './strings';

interface PartPickerProps {
  parts: GirthPart[];
  girths: TypedParts;
  unit: DisplayUnit;
  selected: GirthPart;
  onSelect: (part: GirthPart) => void;
}

function PartButton({
  part,
  girths,
  unit,
  selected,
  onSelect,
}: PartPickerProps & { part: GirthPart }): ReactNode {
  const { colors } = useTheme();
  const isSelected = part === selected;
  const girthCm = girths[part];
  const textProps = { align: 'center', maxFontSizeMultiplier: 1.2, numberOfLines: 1 } as const;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(part)}
      style={[styles.button, { backgroundColor: isSelected ? colors.strong : colors.page }]}
    >
      <Text {...textProps} variant="micro" color={isSelected ? 'on' : 'muted'}>
        {t(`part.${part}`)}
      </Text>
      <Text {...textProps} variant="label" color={isSelected ? 'on' : 'ink'}>
        {girthCm ? formatQuantity(girthCm, unit) : '—'}
      </Text>
    </Touchable>
  );
}

export function PartPicker(props: PartPickerProps): ReactNode {
  const figure = props.parts.every((part) => PET_GIRTH_PARTS.includes(part))
    ? PET_FIGURE
    : PERSON_FIGURE;
  const renderSide = (side: PartMarker['side']): ReactNode => (
    <Column grow style={styles.side}>
      {listIntegers(figure.rowCount).map((rowIndex) => {
        const part = figure.markers.find(
          (marker) => marker.side === side && marker.rowIndex === rowIndex,
        )?.part;
        return (
          <View key={rowIndex} style={styles.row}>
            {part && <PartButton {...props} part={part} />}
          </View>
        );
      })}
    </Column>
  );
  return (
    <Card role="radiogroup" aria-label={t('bodyPart')} gap={0} style={styles.card}>
      {renderSide('left')}
      <FigureDrawing figure={figure} selected={props.selected} onSelect={props.onSelect} />
      {renderSide('right')}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', justifyContent: 'center', padding: 10 },
  side: { maxWidth: 140 },
  row: { height: ROW_HEIGHT, paddingVertical: 2 },
  button: { flex: 1, justifyContent: 'center', borderRadius: RADIUS.tile },
});
