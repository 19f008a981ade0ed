import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TextField, type TextFieldProps } from '../../components/form/TextField';

interface QuantityFieldProps extends TextFieldProps {
  unit: string;
  isSubmitted: boolean;
  /** Adds a "Next" button, because the iOS decimal keypad has no return key. */
  onNext?: () => void;
}

/** A numeric input. `error` is hidden until the form is submitted or the non-empty input loses focus. */
export function QuantityField({ unit, isSubmitted, onNext, error, ...fieldProps }: QuantityFieldProps) {
  const { t } = useTranslation();
  const [isTouched, setIsTouched] = useState(false);
  return (
    <TextField
      isLarge
      inputMode="decimal"
      autoComplete="off"
      enterKeyHint={onNext ? 'next' : 'done'}
      submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={onNext}
      onBlur={() => setIsTouched(Boolean(fieldProps.value))}
      error={isSubmitted || isTouched ? error : undefined}
      trailing={
        <>
          <AppText variant="control" tone="muted" className="pr-3.5">
            {unit}
          </AppText>
          {onNext && <Button variant="text" icon="arrow-down" label={t('common.next')} onPress={onNext} />}
        </>
      }
      {...fieldProps}
    />
  );
}
