import { createPastDaySchema, type DayRange } from '@bht/domain/time';
import { requireValue } from '@bht/domain/validation';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useToday } from '../../data';
import { Button, DateField, Sheet, useFormField } from '../../ui';
import { t } from './strings';

interface CustomRangeSheetProps {
  initialRange: DayRange;
  onSelect: (range: DayRange) => void;
  onClose: () => void;
}

export function CustomRangeSheet({
  initialRange,
  onSelect,
  onClose,
}: CustomRangeSheetProps): ReactNode {
  const pastDaySchema = requireValue(createPastDaySchema(useToday()));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z
        .object({ from: pastDaySchema, to: pastDaySchema })
        .refine(({ from, to }) => from <= to, { path: ['to'] }),
    ),
    defaultValues: initialRange,
  });
  const from = useFormField(control, 'from', t('dateError'));
  const to = useFormField(control, 'to', t('endDateError'));
  const submitForm = handleSubmit((range) => {
    onSelect(range);
    onClose();
  });
  return (
    <Sheet
      title={t('customRange')}
      onClose={onClose}
      footer={<Button grow label={t('showRange')} onPress={() => void submitForm()} />}
    >
      <DateField {...from} label={t('from')} />
      <DateField {...to} label={t('to')} />
    </Sheet>
  );
}
