import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { FormField, type FormFieldProps } from './FormField';

interface PickerFieldProps extends FormFieldProps {
  icon: string;
  value: string;
  onPress: () => void;
}

/** A field whose value is selected in a sheet or a system dialog. */
export function PickerField({ icon, value, onPress, ...fieldProps }: PickerFieldProps) {
  const borderClass = fieldProps.error ? 'border-red' : 'border-outline';
  return (
    <FormField {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${value}`}
        onPress={onPress}
        className={`flex-row items-center gap-3 rounded-input border bg-surface px-3.5 py-2 ${borderClass}`}
      >
        <Icon name={icon} tone="amber" />
        <AppText variant="input" className="flex-1">
          {value}
        </AppText>
        <Icon name="chevron-down" size={12} />
      </Touchable>
    </FormField>
  );
}
