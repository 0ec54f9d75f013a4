import type { ReactNode } from 'react';
import { Text } from '../display/text';
import { Column } from '../layout/stack';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Shown in place of `hint`. */
  error?: string;
}

export function ErrorText({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <Text
      role="alert"
      aria-live="polite"
      tone="danger"
      color="strong"
      style={{ paddingHorizontal: 4 }}
    >
      {message}
    </Text>
  );
}

/** The label, hint and error around a control. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap={6}>
      <Text variant="label" style={{ paddingHorizontal: 4 }}>
        {label}
      </Text>
      {children}
      <ErrorText message={error} />
      {hint && !error ? (
        <Text variant="caption" color="muted" style={{ paddingHorizontal: 4 }}>
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
