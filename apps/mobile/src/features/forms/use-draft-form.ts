import { zodResolver } from '@hookform/resolvers/zod';
import { omitBy } from 'es-toolkit/object';
import { isNil } from 'es-toolkit/predicate';
import { useState } from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { z } from 'zod';
import { useDraft } from '../../data';
import { defineDraft } from '../../data/store/drafts';
import { useDraftGuard, type DraftGuard } from './use-draft-guard';

interface DraftFormOptions<Original, Values, Output> {
  /** The edited record or, for a new one, its profile. */
  ownerId: string;
  /** Tells apart the forms of one owner. */
  name: string;
  /** What the form starts from, as JSON data. It is called once. */
  getOriginal: () => Original;
  toFormValues: (original: Original) => NoInfer<Values>;
  schema: z.ZodType<Output, Values>;
  /** True while the screen holds unsaved input that is not in the form yet. */
  hasOtherInput?: boolean;
  keepsDraftOnLeave?: boolean;
}

interface DraftForm<Original, Values extends FieldValues, Output> extends DraftGuard {
  form: UseFormReturn<Values, unknown, Output>;
  /** A restored draft keeps the original that it was typed against, so that a merge stays exact. */
  original: Original;
  /** The values that the form opened with. They change only if a restored draft is discarded. */
  initialValues: Values;
}

/** The form of a whole screen, protected by `useDraftGuard`. */
export function useDraftForm<Original, Values extends FieldValues, Output>({
  ownerId,
  name,
  getOriginal,
  toFormValues,
  schema,
  hasOtherInput,
  keepsDraftOnLeave,
}: DraftFormOptions<Original, Values, Output>): DraftForm<Original, Values, Output> {
  const [pristine] = useState(() => {
    const original = getOriginal();
    return { original, values: toFormValues(original) };
  });
  const draft = useDraft(defineDraft<typeof pristine>(ownerId, name));
  const { original, values: draftValues } = draft.restored ?? pristine;
  // Invalid text is stored as null. Restoring that would block Save with nothing to show why.
  const initialValues = { ...pristine.values, ...omitBy(draftValues, isNil) };
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: initialValues as DefaultValues<Values>,
  });
  const values = useWatch({ control: form.control }) as Values;
  const guard = useDraftGuard(draft, {
    unsavedInput:
      form.formState.isDirty || hasOtherInput || draft.restored ? { original, values } : null,
    resetInput: () => form.reset(pristine.values),
    keepsDraftOnLeave,
  });
  return { ...guard, form, original, initialValues };
}
