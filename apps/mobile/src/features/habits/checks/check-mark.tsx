import type { Day } from '@bht/domain/time';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Column, PALETTES, RADIUS, useTheme } from '../../../ui';

type DayState = 'done' | 'open' | 'missed' | 'future';

export function getDayState(day: Day, today: Day, doneDays: Day[]): DayState {
  if (doneDays.includes(day)) return 'done';
  if (day === today) return 'open';
  return day < today ? 'missed' : 'future';
}

interface CheckMarkProps {
  state: DayState;
  size: number;
  /** Shown inside the circle unless `state` is `done`. */
  children?: ReactNode;
}

export function CheckMark({ state, size, children }: CheckMarkProps): ReactNode {
  const { colors } = useTheme('habit');
  const stateStyles = {
    done: { backgroundColor: colors.glow },
    open: { borderWidth: 1.5, borderColor: colors.strong },
    missed: { backgroundColor: colors.sunk },
    future: { borderWidth: 1, borderColor: colors.line },
  };
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[{ width: size, height: size, borderRadius: RADIUS.full }, stateStyles[state]]}
    >
      {/* The glow is the same in both themes, so the tick is always dark. */}
      {state === 'done' ? (
        <Check size={Math.round(size * 0.55)} strokeWidth={3} color={PALETTES.light.surfaces.ink} />
      ) : (
        children
      )}
    </Column>
  );
}
