import { useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '../../theme/useTheme';
import { FormField, type FormFieldProps } from './FormField';

interface InputProps extends Omit<TextInputProps, 'className'> {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  /** Large bold text, for the numbers typed at the pump. */
  isLarge?: boolean;
}

export function Input({ leading, trailing, isInvalid, isLarge, onFocus, onBlur, ...inputProps }: InputProps) {
  const { palette, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-primary' : 'border-outline';
  const textClass = isLarge ? 'text-22 font-bold' : 'text-16';
  const heightClass = inputProps.multiline ? 'min-h-20' : 'min-h-12';
  return (
    <View
      className={`flex-row items-center rounded-input border bg-surface ${isInvalid ? 'border-red' : validBorderClass}`}
    >
      {leading}
      <TextInput
        className={`min-w-0 flex-1 px-3.5 py-3 text-ink ${textClass} ${heightClass}`}
        placeholderTextColor={palette.muted}
        cursorColor={palette.primary}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

export type TextFieldProps = FormFieldProps & InputProps;

export function TextField({ label, hint, warning, error, ...inputProps }: TextFieldProps) {
  return (
    <FormField label={label} hint={hint} warning={warning} error={error}>
      <Input aria-label={label} isInvalid={error !== undefined} {...inputProps} />
    </FormField>
  );
}

interface ControlledTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null | undefined>;
}

/** A `TextField` bound to a react-hook-form field. */
export function ControlledTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: ControlledTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
