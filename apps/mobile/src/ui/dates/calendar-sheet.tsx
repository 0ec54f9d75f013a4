import { getLocalDay, type Day } from '@bht/domain/time';
import { parseISO } from 'date-fns/parseISO';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import DateTimePicker from 'react-native-ui-datepicker';
import { Button } from '../buttons/button';
import { Icon } from '../display/icon';
import { Card } from '../layout/card';
import { Sheet } from '../layout/sheet';
import { t } from '../strings';
import { useTheme } from '../theme/theme';
import { RADIUS, TEXT_STYLES } from '../theme/tokens';

interface CalendarSheetProps {
  title?: string;
  value: Day;
  /** Later days are disabled. */
  today: Day;
  onSelect: (day: Day) => void;
  /** Also called after a selection. */
  onClose: () => void;
}

export function CalendarSheet({
  title = t('pickDay'),
  value,
  today,
  onSelect,
  onClose,
}: CalendarSheetProps): ReactNode {
  const { colors } = useTheme('body');
  const label = { ...TEXT_STYLES.row, color: colors.ink };
  const selected = { backgroundColor: colors.ink, borderRadius: RADIUS.tile };
  const selectedLabel = { color: colors.on };
  const headerButton = { padding: 12 };

  function selectDay(day: Day): void {
    onSelect(day);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Card style={{ padding: 8 }}>
        <DateTimePicker
          mode="single"
          firstDayOfWeek={1}
          date={parseISO(value)}
          maxDate={parseISO(today)}
          onChange={({ date }) => selectDay(getLocalDay(Number(date)))}
          components={{
            IconPrev: <Icon icon={ChevronLeft} />,
            IconNext: <Icon icon={ChevronRight} />,
          }}
          styles={{
            day_label: label,
            month_label: label,
            year_label: label,
            month_selector_label: label,
            year_selector_label: label,
            weekday_label: { ...TEXT_STYLES.caption, color: colors.muted },
            button_prev: headerButton,
            button_next: headerButton,
            month_selector: headerButton,
            year_selector: headerButton,
            today_label: { color: colors.strong },
            disabled: { opacity: 0.35 },
            selected,
            selected_month: selected,
            selected_year: selected,
            selected_label: selectedLabel,
            selected_month_label: selectedLabel,
            selected_year_label: selectedLabel,
          }}
        />
      </Card>
      <Button variant="tint" label={t('goToToday')} onPress={() => selectDay(today)} />
    </Sheet>
  );
}
