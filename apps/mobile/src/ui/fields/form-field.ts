import type { RefCallback } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import type { TextInput } from 'react-native';

interface FormFieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  /** Lets the form focus the first invalid field. */
  ref: RefCallback<TextInput>;
  invalid: boolean;
  error: string | undefined;
}

/** Returns props to spread on a field component. `errorText` shows while the field is invalid. */
export function useFormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  control: Control<Values, unknown, Output>,
  name: Name,
  errorText?: string,
): FormFieldBinding<FieldPathValue<Values, Name>> {
  const {
    field,
    fieldState: { invalid },
  } = useController({ control, name });
  return {
    value: field.value,
    onChange: field.onChange,
    ref: field.ref,
    invalid,
    error: invalid ? errorText : undefined,
  };
}
