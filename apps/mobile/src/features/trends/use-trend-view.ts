import type { DayRange } from '@bht/domain/time';
import {
  createViewport,
  getShiftLimits,
  PERIOD_DAY_COUNTS,
  shiftRange,
  widenViewport,
  type TrendPeriod,
  type TrendSpan,
  type TrendViewport,
} from '@bht/domain/trends';
import type { NumberRange } from '@bht/domain/validation';
import { startTransition, useState } from 'react';
import { useToday } from '../../data';

type PresetSpan = Exclude<TrendSpan, 'custom'>;

interface ViewState {
  /** A bare span follows the latest record. */
  viewport: TrendViewport | PresetSpan;
  /** Null shows single records. */
  period: TrendPeriod | null;
}

export interface TrendView extends TrendViewport, Pick<ViewState, 'period'> {
  history: DayRange;
  shiftLimits: NumberRange;
  selectSpan: (span: PresetSpan) => void;
  selectRange: (range: DayRange) => void;
  selectPeriod: (period: TrendPeriod | null) => void;
  shiftBy: (dayCount: number) => void;
}

export function useTrendView(history: DayRange): TrendView {
  const today = useToday();
  const [state, setState] = useState<ViewState>({ viewport: 'month', period: null });
  const { period } = state;
  const resolveViewport = (value: ViewState['viewport']): TrendViewport =>
    typeof value === 'string' ? createViewport(value, history) : value;
  const viewport = resolveViewport(state.viewport);
  const bounds = { from: history.from, to: history.to > today ? history.to : today };

  // A transition keeps the current graph on screen while the next range loads.
  const changeState = (next: ViewState): void => startTransition(() => setState(next));

  /** Returns to single records if `next` is too short for several of the current periods. */
  function selectViewport(next: ViewState['viewport']): void {
    const resolved = resolveViewport(next);
    const holdsPeriods = period && widenViewport(resolved, PERIOD_DAY_COUNTS[period]) === resolved;
    changeState({ viewport: next, period: holdsPeriods ? period : null });
  }

  return {
    ...viewport,
    period,
    history,
    shiftLimits: getShiftLimits(viewport.range, bounds),
    selectSpan(span) {
      const isPannedBack = span !== 'all' && viewport.range.to < history.to;
      selectViewport(isPannedBack ? createViewport(span, viewport.range) : span);
    },
    selectRange: (range) => selectViewport({ span: 'custom', range }),
    selectPeriod(next) {
      const widened = next ? widenViewport(viewport, PERIOD_DAY_COUNTS[next]) : viewport;
      changeState({ period: next, viewport: widened === viewport ? state.viewport : widened });
    },
    shiftBy: (dayCount) =>
      changeState({
        period,
        viewport: { ...viewport, range: shiftRange(viewport.range, dayCount, bounds) },
      }),
  };
}
