import { emotionEntrySchema } from '@bht/domain/mood';
import type { Timestamp } from '@bht/domain/time';
import { requireValue } from '@bht/domain/validation';
import { zodResolver } from '@hookform/resolvers/zod';
import { omit } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useDraft } from '../../../data/hooks/use-drafts';
import { MOOD_DRAFTS, type MoodDraft } from './drafts';

const { at, memo } = emotionEntrySchema.shape;
const formSchema = emotionEntrySchema
  .pick({ tags: true, intensity: true })
  .extend({ at: requireValue(at), memo: memo.unwrap() });

export type MoodFormValues = MoodDraft & { at: Timestamp };

interface MoodForm extends Pick<
  UseFormReturn<z.input<typeof formSchema>, unknown, MoodFormValues>,
  'control' | 'handleSubmit'
> {
  isDraftRestored: boolean;
  discardDraft: () => void;
}

/** Stores every change as a draft, so that it survives leaving the screen or the app. */
export function useMoodForm(draftId: string, initialValues: MoodFormValues): MoodForm {
  const [storedDraft, setStoredDraft] = useDraft(MOOD_DRAFTS, draftId);
  const [isDraftRestored, setIsDraftRestored] = useState(storedDraft !== undefined);
  const { control, handleSubmit, reset, subscribe } = useForm({
    mode: 'onChange',
    resolver: zodResolver(formSchema),
    defaultValues: { ...initialValues, ...storedDraft },
  });
  const storeDraft = useEffectEvent((draft: MoodDraft) => {
    setStoredDraft(isEqual(draft, omit(initialValues, ['at'])) ? null : draft);
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => {
          if (type === 'change') storeDraft(omit(values, ['at']));
        },
      }),
    [subscribe],
  );

  return {
    control,
    handleSubmit,
    isDraftRestored,
    discardDraft() {
      reset(initialValues);
      setStoredDraft(null);
      setIsDraftRestored(false);
    },
  };
}
