import {
  INQUIRY_CATEGORIES,
  INQUIRY_TEXT_LENGTH,
  inquirySchema,
  MAX_INQUIRY_PHOTOS,
} from '@bht/domain/support';
import { createTimestamp } from '@bht/domain/time';
import { zodResolver } from '@hookform/resolvers/zod';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { useCommand, type Services } from '../../data';
import {
  Button,
  ChipGroup,
  Field,
  Screen,
  ScreenHeader,
  TextField,
  useDiscardGuard,
  useFormField,
} from '../../ui';
import { PhotoField } from '../photos';
import { t } from './strings';

const formSchema = inquirySchema.pick({ category: true, text: true, photoIds: true });
const CATEGORY_OPTIONS = INQUIRY_CATEGORIES.map((category) => ({
  value: category,
  label: t(`category.${category}`),
}));

function createInquiry(
  { store, clock }: Services,
  values: z.infer<typeof formSchema>,
): Promise<string> {
  return store.write((writer) =>
    writer.create('inquiry', { ...values, createdAt: createTimestamp(clock.now()) }),
  );
}

export function NewInquiryScreen(): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { category: INQUIRY_CATEGORIES[0], text: '', photoIds: [] },
  });
  const category = useFormField(control, 'category');
  const text = useFormField(control, 'text', t('textError', INQUIRY_TEXT_LENGTH));
  const photos = useFormField(control, 'photoIds');
  const { discardPrompt, closeScreen } = useDiscardGuard(
    text.value !== '' || photos.value.length > 0,
  );
  const create = useCommand(createInquiry, { onSuccess: closeScreen });

  return (
    <Screen
      header={<ScreenHeader dismiss="close" title={t('newInquiry')} />}
      footer={
        <Button
          grow
          icon={Send}
          label={t('send')}
          onPress={() => void handleSubmit(create.run)()}
        />
      }
    >
      <Field label={t('category')}>
        <ChipGroup
          label={t('category')}
          options={CATEGORY_OPTIONS}
          value={category.value}
          onChange={category.onChange}
        />
      </Field>
      <TextField {...text} multiline label={t('text')} hint={t('textHint')} />
      <PhotoField
        label={t('photos', { max: MAX_INQUIRY_PHOTOS })}
        maxCount={MAX_INQUIRY_PHOTOS}
        value={photos.value}
        onChange={photos.onChange}
      />
      {discardPrompt}
    </Screen>
  );
}
