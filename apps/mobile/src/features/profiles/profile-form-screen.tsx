import {
  getDisplayUnits,
  type Profile,
  PROFILE_NAME_LENGTH,
  PROFILE_TYPES,
  SEXES,
  type UnitSettings,
} from '@bht/domain/profiles';
import { LENGTH_RANGE_CM, WEIGHT_RANGE_KG } from '@bht/domain/validation';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSettings, useToday } from '../../data';
import {
  Button,
  ChipGroup,
  DateField,
  Field,
  NumberField,
  Screen,
  Segmented,
  TextField,
  useFormField,
} from '../../ui';
import { createProfileFormSchema, type ProfileFormValues } from './profile-form-schema';
import { t } from './strings';
import { UnitPicker } from './unit-picker';

const TYPE_OPTIONS = PROFILE_TYPES.map((type) => ({ value: type, label: t(`type.${type}`) }));
const SEX_OPTIONS = [
  ...SEXES.map((sex) => ({ value: sex, label: t(`sex.${sex}`) })),
  { value: null, label: t('sexNotGiven') },
];

export interface ProfileFormResult {
  values: ProfileFormValues;
  /** Only the units that the user changed. */
  unitSettings: Partial<UnitSettings>;
}

interface ProfileFormScreenProps {
  header: ReactNode;
  initialType: Profile['type'];
  offersUnits?: boolean;
  submitLabel: string;
  onSubmit: (result: ProfileFormResult) => void;
}

export function ProfileFormScreen({
  header,
  initialType,
  offersUnits,
  submitLabel,
  onSubmit,
}: ProfileFormScreenProps): ReactNode {
  const [unitSettings, setUnitSettings] = useState<Partial<UnitSettings>>({});
  const settings = { ...useSettings(), ...unitSettings };
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createProfileFormSchema(useToday())),
    defaultValues: {
      name: '',
      type: initialType,
      sex: null,
      birthDate: null,
      heightCm: null,
      goalWeightKg: null,
    },
  });
  const name = useFormField(control, 'name', t('nameError', PROFILE_NAME_LENGTH));
  const type = useFormField(control, 'type');
  const sex = useFormField(control, 'sex');
  const birthDate = useFormField(control, 'birthDate', t('birthDateError'));
  const height = useFormField(control, 'heightCm');
  const goalWeight = useFormField(control, 'goalWeightKg');
  const isPet = type.value === 'pet';
  const units = getDisplayUnits(settings, { category: isPet ? 'pet' : 'adult' });
  const submitForm = (): void =>
    void handleSubmit((values) => onSubmit({ values, unitSettings }))();

  return (
    <Screen
      narrow
      header={header}
      footer={<Button grow label={submitLabel} onPress={submitForm} />}
    >
      <TextField {...name} label={t('name')} autoCapitalize="words" autoCorrect={false} />
      <Field label={t('type')}>
        <ChipGroup
          label={t('type')}
          options={TYPE_OPTIONS}
          value={type.value}
          onChange={type.onChange}
        />
      </Field>
      <Field label={t('sex')}>
        <Segmented
          label={t('sex')}
          options={SEX_OPTIONS}
          value={sex.value}
          onChange={sex.onChange}
        />
      </Field>
      <DateField
        {...birthDate}
        label={t('birthDate')}
        hint={isPet ? undefined : t('birthDateHint')}
      />
      {offersUnits && (
        <UnitPicker
          value={settings}
          onChange={(patch) => setUnitSettings({ ...unitSettings, ...patch })}
        />
      )}
      <NumberField
        {...height}
        label={t(isPet ? 'optionalHeight' : 'height')}
        unit={units.height}
        range={LENGTH_RANGE_CM}
      />
      <NumberField
        {...goalWeight}
        label={t('goalWeight')}
        unit={units.weight}
        range={WEIGHT_RANGE_KG}
      />
    </Screen>
  );
}
