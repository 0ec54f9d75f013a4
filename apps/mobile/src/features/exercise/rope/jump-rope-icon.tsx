import type { LucideIcon, LucideProps } from 'lucide-react-native';
import { forwardRef } from 'react';
import Svg, { G, Path } from 'react-native-svg';

/** Drawn on Lucide's grid, which has no jump rope. */
export const JumpRopeIcon: LucideIcon = forwardRef<Svg, LucideProps>(function JumpRopeIcon(
  { size, color },
  ref,
) {
  return (
    <Svg ref={ref} width={size} height={size} viewBox="0 0 24 24">
      <G fill="none" stroke={color} strokeWidth={2} strokeLinecap="round">
        <Path d="M5 10c0 5 11 4 11 9 0 4-8 4-8 0 0-5 11-4 11-9" />
        <Path d="M3 4a2 2 0 0 1 4 0v4a2 2 0 0 1-4 0z" />
        <Path d="M17 4a2 2 0 0 1 4 0v4a2 2 0 0 1-4 0z" />
      </G>
    </Svg>
  );
});
