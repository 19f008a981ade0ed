import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { IconLabel } from '../IconLabel';

export interface FormFieldProps {
  label: string;
  hint?: string;
  /** Does not block submission. */
  warning?: string;
  error?: string;
}

export function FormField({ label, hint, warning, error, children }: PropsWithChildren<FormFieldProps>) {
  return (
    <View className="gap-1.5">
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      {children}
      {error !== undefined && (
        <View role="alert" aria-live="assertive">
          <IconLabel icon="exclamation-circle" tone="red" label={error} />
        </View>
      )}
      {warning !== undefined && (
        <View aria-live="polite">
          <IconLabel icon="exclamation-triangle" tone="amber" label={warning} />
        </View>
      )}
      {Boolean(hint) && (
        <AppText variant="secondary" tone="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}
