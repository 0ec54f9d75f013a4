import type { LucideIcon, LucideProps } from 'lucide-react-native';
import { forwardRef } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

/** Drawn on Lucide's grid, which has no jump rope. */
export const JumpRopeIcon: LucideIcon = forwardRef<Svg, LucideProps>(function JumpRopeIcon(
  { size, color },
  ref,
) {
  return (
    <Svg ref={ref} width={size} height={size} viewBox="0 0 24 24">
      <G fill="none" stroke={color} strokeWidth={2} strokeLinecap="round">
        <Path d="M7 14c0-2-3-3-3-6.5C4 4 8 2 12 2s8 2 8 5.5C20 11 17 12 17 14" />
        <Rect x={5} y={14} width={4} height={8} rx={2} />
        <Rect x={15} y={14} width={4} height={8} rx={2} />
      </G>
    </Svg>
  );
});
