import type { GirthPart } from '@bht/domain/body';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';
import { useTheme } from '../../ui';
import { FIGURE_WIDTH, ROW_HEIGHT, type Figure } from './figures';

const TAPE_TARGET_SIZE = 26;

interface FigureDrawingProps {
  figure: Figure;
  selected: GirthPart;
  onSelect: (part: GirthPart) => void;
}

/** Hidden from screen readers, which use the buttons beside it. */
export function FigureDrawing({
  figure: { rowCount, shapes, markers },
  selected,
  onSelect,
}: FigureDrawingProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={FIGURE_WIDTH} height={rowCount * ROW_HEIGHT}>
        <G strokeLinecap="round" strokeLinejoin="round">
          {shapes.map(({ d, strokeWidth, isFilled }) => (
            <Path
              key={d}
              d={d}
              stroke={colors.tint}
              strokeWidth={strokeWidth}
              fill={isFilled ? colors.tint : 'none'}
            />
          ))}
          {markers.map(({ part, side, rowIndex, tape }) => (
            <G key={part} stroke={part === selected ? colors.strong : colors.glow}>
              <Line {...tape} strokeWidth={part === selected ? 5 : 2.5} />
              {part === selected && (
                <Line
                  {...tape}
                  x2={side === 'left' ? 0 : FIGURE_WIDTH}
                  y2={(rowIndex + 0.5) * ROW_HEIGHT}
                  strokeDasharray="2 3"
                />
              )}
            </G>
          ))}
        </G>
      </Svg>
      {markers.map(({ part, tape }) => (
        <Pressable
          key={part}
          tabIndex={-1}
          onPress={() => onSelect(part)}
          style={{
            position: 'absolute',
            left: (tape.x1 + tape.x2 - TAPE_TARGET_SIZE) / 2,
            top: (tape.y1 + tape.y2 - TAPE_TARGET_SIZE) / 2,
            width: TAPE_TARGET_SIZE,
            height: TAPE_TARGET_SIZE,
          }}
        />
      ))}
    </View>
  );
}
