import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MeterUnit } from '../../../domain/asset';
import type { Consumption, Interval } from '../../../domain/consumption';
import { CardList } from '../../components/Card';
import { LineChart } from '../../components/LineChart';
import { MenuRow } from '../../components/Menu';
import { Section } from '../../components/Section';
import { Sheet, SheetBody } from '../../components/Sheet';
import { formatDay } from '../../utils/dates';
import { formatLitres, formatRate, formatReading } from '../../utils/numbers';

const MAX_CHART_POINTS = 20;

export function ConsumptionTrend({ consumption, unit }: { consumption: Consumption; unit: MeterUnit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { average, counted, leftOut: outliers } = consumption;
  const points = counted
    .slice(-MAX_CHART_POINTS)
    .map(({ rate, closedBy }) => ({ value: rate, label: formatDay(closedBy.occurredAt) }));
  const outlierTitle = t('assets.outliers', { count: outliers.length });

  function renderOutlier({ closedBy, litres, usage, rate }: Interval) {
    function openEntry() {
      setIsSheetOpen(false);
      navigation.navigate('EntryDetail', { id: closedBy.id });
    }
    const description = t('assets.interval', {
      day: formatDay(closedBy.occurredAt),
      litres: formatLitres(litres),
      usage: formatReading(usage, unit),
    });
    return (
      <MenuRow
        key={closedBy.id}
        icon="receipt"
        label={formatRate(rate, unit)}
        description={description}
        onPress={openEntry}
      />
    );
  }

  return (
    <Section title={t('assets.trend')}>
      <CardList>
        {average === null ? (
          <MenuRow
            icon="chart-line"
            tint="muted"
            label={t('assets.needsTwoFills')}
            description={t('assets.needsTwoFillsHint')}
          />
        ) : (
          <View className="p-4">
            <LineChart
              points={points}
              average={average}
              averageLabel={t('assets.average', { rate: formatRate(average, unit) })}
            />
          </View>
        )}
        {outliers.length > 0 && (
          <MenuRow
            icon="eye-slash"
            tint="muted"
            label={outlierTitle}
            description={t('assets.outliersHint')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </CardList>
      {isSheetOpen && (
        <Sheet title={outlierTitle} onClose={() => setIsSheetOpen(false)}>
          <SheetBody>
            <CardList>{outliers.map(renderOutlier).reverse()}</CardList>
          </SheetBody>
        </Sheet>
      )}
    </Section>
  );
}
