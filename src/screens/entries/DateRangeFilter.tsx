import dayjs from 'dayjs';
import { uniq } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Sheet, SheetBody } from '../../components/Sheet';
import type { Period } from '../../db/entries/queries';
import { useDevice } from '../../hooks/useDevice';
import { formatDay, periodOfDays } from '../../utils/dates';

interface DateRangeProps {
  period: Period;
  onChange: (period: Period) => void;
}

/** `until` is exclusive, so the last included day ends 1 ms earlier. */
const getLastDay = (until: string) => new Date(Date.parse(until) - 1);

function listPresets() {
  const today = dayjs();
  const lastMonth = today.subtract(1, 'month');
  return [
    { name: 'any', period: { from: undefined, until: undefined } },
    { name: 'today', period: periodOfDays(today) },
    { name: 'week', period: periodOfDays(today.subtract(6, 'day'), today) },
    { name: 'month', period: periodOfDays(today.startOf('month'), today) },
    { name: 'lastMonth', period: periodOfDays(lastMonth.startOf('month'), lastMonth.endOf('month')) },
  ] as const;
}

function DateRangeForm({ period, onChange }: DateRangeProps) {
  const { t } = useTranslation();
  const { DateField } = useDevice();
  const [firstDay, setFirstDay] = useState(() => dayjs(period.from).toDate());
  const [lastDay, setLastDay] = useState(() => (period.until ? getLastDay(period.until) : new Date()));
  const isReversed = dayjs(firstDay).isAfter(lastDay, 'day');
  return (
    <SheetBody>
      <View className="flex-row flex-wrap gap-x-2">
        {listPresets().map((preset) => (
          <Chip
            key={preset.name}
            role="radio"
            label={t(`entries.periods.${preset.name}`)}
            isSelected={preset.period.from === period.from && preset.period.until === period.until}
            onPress={() => onChange(preset.period)}
          />
        ))}
      </View>
      <DateField label={t('entries.from')} mode="date" value={firstDay} onChange={setFirstDay} />
      <DateField label={t('entries.to')} mode="date" value={lastDay} onChange={setLastDay} />
      {isReversed && <ErrorBanner message={t('entries.reversedDates')} />}
      <Button
        label={t('entries.applyDates')}
        isDisabled={isReversed}
        onPress={() => onChange(periodOfDays(firstDay, lastDay))}
        className="mt-2"
      />
    </SheetBody>
  );
}

export function DateRangeFilter({ period, onChange }: DateRangeProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { from, until } = period;
  const label =
    from && until ? uniq([formatDay(from), formatDay(getLastDay(until))]).join(' – ') : t('entries.dates');

  function applyPeriod(value: Period) {
    onChange(value);
    setIsOpen(false);
  }

  return (
    <>
      <Chip icon="calendar-alt" label={label} isSelected={Boolean(from)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('entries.dates')} onClose={() => setIsOpen(false)}>
          <DateRangeForm period={period} onChange={applyPeriod} />
        </Sheet>
      )}
    </>
  );
}
