import { DEVICE_NAME_LENGTH, deviceSchema, type Device } from '@bht/domain/devices';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useCommand } from '../../../data';
import { Button, Sheet, TextField, useFormField, useSheetDiscardGuard } from '../../../ui';
import { t } from '../strings';
import { updateDevice } from './commands';

const formSchema = deviceSchema.pick({ name: true });

export function RenameDeviceSheet({
  device,
  onClose,
}: {
  device: Device;
  onClose: () => void;
}): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: device.name },
  });
  const name = useFormField(control, 'name', t('nameError', DEVICE_NAME_LENGTH));
  const save = useCommand(updateDevice, { onSuccess: onClose });
  const { discardPrompt, requestClose } = useSheetDiscardGuard(formState.isDirty, onClose);
  const submitForm = (): void =>
    void handleSubmit((values) => save.run({ ...values, id: device.id }))();
  return (
    <Sheet
      title={t('rename')}
      onClose={requestClose}
      footer={<Button grow label={t('save')} onPress={submitForm} />}
    >
      <TextField
        {...name}
        autoFocus
        selectTextOnFocus
        label={t('deviceName')}
        onSubmitEditing={submitForm}
      />
      {discardPrompt}
    </Sheet>
  );
}
