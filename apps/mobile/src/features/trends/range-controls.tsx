import { countDaysIn } from '@bht/domain/time';
import { TREND_SPANS } from '@bht/domain/trends';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../data';
import {
  ChipGroup,
  formatDayRange,
  IconButton,
  Row,
  Segmented,
  Text,
  useWindowLayout,
} from '../../ui';
import { CustomRangeSheet } from './custom-range-sheet';
import { t } from './strings';
import type { TrendView } from './use-trend-view';

const SPAN_OPTIONS = TREND_SPANS.map((span) => ({ value: span, label: t(`span.${span}`) }));

export function SpanPicker({ view }: { view: TrendView }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const Choice = useWindowLayout().shouldStackCards ? ChipGroup : Segmented;
  return (
    <>
      <Choice
        label={t('span')}
        options={SPAN_OPTIONS}
        value={view.span}
        onChange={(span) => (span === 'custom' ? setIsSheetOpen(true) : view.selectSpan(span))}
      />
      {isSheetOpen && (
        <CustomRangeSheet
          initialRange={view.range}
          onSelect={view.selectRange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** Pans by a whole range, for those who cannot drag. */
export function RangeStepper({
  view: { range, shiftLimits, shiftBy },
}: {
  view: TrendView;
}): ReactNode {
  const today = useToday();
  const dayCount = countDaysIn(range);
  const buttonProps = { fill: 'tint', tone: 'neutral', size: 32 } as const;
  return (
    <Row style={{ margin: -6 }}>
      <IconButton
        {...buttonProps}
        icon={ChevronLeft}
        label={t('earlier')}
        disabled={shiftLimits.min === 0}
        onPress={() => shiftBy(-dayCount)}
      />
      <Text grow variant="label" align="center" aria-live="polite">
        {formatDayRange(range, today)}
      </Text>
      <IconButton
        {...buttonProps}
        icon={ChevronRight}
        label={t('later')}
        disabled={shiftLimits.max === 0}
        onPress={() => shiftBy(dayCount)}
      />
    </Row>
  );
}
