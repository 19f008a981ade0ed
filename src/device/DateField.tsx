import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, View } from 'react-native';

import { FormField } from '../components/form/FormField';
import { PickerField } from '../components/form/PickerField';
import { useTheme } from '../theme/useTheme';
import { formatDate, formatTime } from '../utils/dates';

export interface DateFieldProps {
  label: string;
  /** The part of `value` that the field changes. */
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
}

/** iOS has a field of its own for this. Android has only the dialog. */
export function DateField({ label, mode, value, onChange }: DateFieldProps) {
  const { scheme, palette } = useTheme();
  const picker = { mode, value, onValueChange: (_event: unknown, picked: Date) => onChange(picked) };

  if (Platform.OS === 'android') {
    return (
      <PickerField
        label={label}
        icon={mode === 'date' ? 'calendar-alt' : 'clock'}
        value={mode === 'date' ? formatDate(value) : formatTime(value)}
        onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
      />
    );
  }
  return (
    <FormField label={label}>
      <View className="min-h-12 items-start justify-center">
        <DateTimePicker
          {...picker}
          accessibilityLabel={label}
          display="compact"
          themeVariant={scheme}
          accentColor={palette.amber}
        />
      </View>
    </FormField>
  );
}
