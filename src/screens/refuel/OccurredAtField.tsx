import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PickerField } from '../../components/form/PickerField';
import { Sheet, SheetBody } from '../../components/Sheet';
import { useDevice } from '../../hooks/useDevice';
import { useNow } from '../../hooks/useNow';
import { formatMoment } from '../../utils/dates';

interface OccurredAtFieldProps {
  /** An ISO timestamp, or null for the time of saving. */
  value: string | null;
  onChange: (value: string | null) => void;
  error: string | undefined;
}

export function OccurredAtField({ value, onChange, error }: OccurredAtFieldProps) {
  const { t } = useTranslation();
  const { DateField } = useDevice();
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('entries.fields.occurredAt');
  const pickerProps = {
    value: new Date(value ?? now),
    onChange: (date: Date) => onChange(date.toISOString()),
  };

  function resetToNow() {
    onChange(null);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        label={label}
        icon="clock"
        value={value ? formatMoment(value) : t('time.now')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <SheetBody>
            <AppText tone="muted">{t('refuel.hints.occurredAt')}</AppText>
            <DateField label={t('time.date')} mode="date" {...pickerProps} />
            <DateField label={t('time.time')} mode="time" {...pickerProps} />
            <Button label={t('common.done')} onPress={() => setIsOpen(false)} className="mt-2" />
            <Button variant="secondary" label={t('time.useNow')} onPress={resetToNow} />
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}
