import {
  getDisplayUnits,
  PROFILE_NAME_LENGTH,
  PROFILE_TYPES,
  SEXES,
  type Profile,
  type UnitSettings,
} from '@bht/domain/profiles';
import { LENGTH_RANGE_CM, WEIGHT_RANGE_KG } from '@bht/domain/validation';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useSettings, useToday } from '../../data';
import {
  ChipGroup,
  DateField,
  Field,
  NumberField,
  Segmented,
  TextField,
  useFormField,
} from '../../ui';
import { PhotoField } from '../photos';
import {
  createProfileFormSchema,
  toFormValues,
  type ProfileFormValues,
} from './profile-form-schema';
import { t } from './strings';

const TYPE_OPTIONS = PROFILE_TYPES.map((type) => ({ value: type, label: t(`type.${type}`) }));
const SEX_OPTIONS = [
  ...SEXES.map((sex) => ({ value: sex, label: t(`sex.${sex}`) })),
  { value: null, label: t('sexNotGiven') },
];

type ProfileForm = UseFormReturn<
  z.input<ReturnType<typeof createProfileFormSchema>>,
  unknown,
  ProfileFormValues
>;

export function useProfileForm(profile: Partial<Profile>): ProfileForm {
  return useForm({
    resolver: zodResolver(createProfileFormSchema(useToday())),
    defaultValues: toFormValues(profile),
  });
}

interface ProfileFieldsProps {
  control: ProfileForm['control'];
  /** Units that were chosen on this form and are not saved yet. */
  unitOverrides?: Partial<UnitSettings>;
  /** Shown before the first field that has a unit. */
  unitPicker?: ReactNode;
  /** Replaces the height field. */
  heightControl?: ReactNode;
}

export function ProfileFields({
  control,
  unitOverrides,
  unitPicker,
  heightControl,
}: ProfileFieldsProps): ReactNode {
  const name = useFormField(control, 'name', t('nameError', PROFILE_NAME_LENGTH));
  const type = useFormField(control, 'type');
  const sex = useFormField(control, 'sex');
  const birthDate = useFormField(control, 'birthDate', t('dateError'));
  const height = useFormField(control, 'heightCm');
  const goalWeight = useFormField(control, 'goalWeightKg');
  const avatar = useFormField(control, 'avatarId');
  const isPet = type.value === 'pet';
  const units = getDisplayUnits(
    { ...useSettings(), ...unitOverrides },
    { category: isPet ? 'pet' : 'adult' },
  );

  return (
    <>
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
      {unitPicker}
      {heightControl ?? (
        <NumberField
          {...height}
          label={t(isPet ? 'optionalHeight' : 'height')}
          unit={units.height}
          range={LENGTH_RANGE_CM}
        />
      )}
      <NumberField
        {...goalWeight}
        label={t('goalWeight')}
        unit={units.weight}
        range={WEIGHT_RANGE_KG}
      />
      <PhotoField
        label={t('photo')}
        value={avatar.value ? [avatar.value] : []}
        onChange={([avatarId]) => avatar.onChange(avatarId ?? null)}
      />
    </>
  );
}
