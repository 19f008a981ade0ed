import dayjs from 'dayjs';

import { FormField } from '../../src/components/form/FormField';
import type { DateFieldProps } from '../../src/device/DateField';
import { useTheme } from '../../src/theme/useTheme';

/** Stand-in for the system date and time pickers. */
export function DateField({ label, mode, value, onChange }: DateFieldProps) {
  const { scheme } = useTheme();
  const parts = { date: dayjs(value).format('YYYY-MM-DD'), time: dayjs(value).format('HH:mm') };

  function handleChange(input: string) {
    const pickedDate = new Date(mode === 'date' ? `${input}T${parts.time}` : `${parts.date}T${input}`);
    if (dayjs(pickedDate).isValid()) onChange(pickedDate);
  }

  return (
    <FormField label={label}>
      <input
        type={mode}
        aria-label={label}
        defaultValue={parts[mode]}
        onChange={(event) => handleChange(event.target.value)}
        className="min-h-12 rounded-input border border-outline bg-surface px-3.5 text-16 text-ink focus:border-primary"
        style={{ colorScheme: scheme }}
      />
    </FormField>
  );
}
