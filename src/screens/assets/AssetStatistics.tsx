import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UNIT_SYMBOL } from '../../../domain/asset';
import { consumptionOf, RATE_SYMBOL } from '../../../domain/consumption';
import { usableReading } from '../../../domain/fills';
import { AppText } from '../../components/AppText';
import type { StoredAsset } from '../../db/assets/queries';
import { useFills } from '../../hooks/useEntries';
import { formatNumber } from '../../utils/numbers';
import { ConsumptionTrend } from './ConsumptionTrend';

function StatTile({ label, value, caption }: { label: string; value: number | null; caption: string }) {
  return (
    <View className="min-w-[30%] grow items-center gap-0.5 rounded-row border border-line bg-surface px-1.5 py-3">
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
      <AppText variant="title">{value === null ? '–' : formatNumber(value)}</AppText>
      <AppText variant="caption" tone="muted">
        {caption}
      </AppText>
    </View>
  );
}

export function AssetStatistics({ asset }: { asset: StoredAsset }) {
  const { t } = useTranslation();
  const { meterUnit } = asset;
  const fills = useFills(asset.id);
  if (!fills) return null;

  const consumption = consumptionOf(fills, meterUnit);
  const totalLitres = sumBy(fills, (fill) => fill.litres);
  const bowserLitres = sumBy(fills, (fill) => (fill.isBowser ? fill.litres : 0));
  const bowserPercent = totalLitres > 0 ? Math.round((100 * bowserLitres) / totalLitres) : 0;
  const lastReading = fills.findLast((fill) => usableReading(fill, meterUnit) !== null)?.meterReading ?? null;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <StatTile
          label={t('assets.consumption')}
          value={consumption.average}
          caption={RATE_SYMBOL[meterUnit]}
        />
        <StatTile
          label={t('assets.totalLitres')}
          value={totalLitres}
          caption={t('assets.bowserShare', { percent: bowserPercent })}
        />
        <StatTile label={t('assets.lastReading')} value={lastReading} caption={UNIT_SYMBOL[meterUnit]} />
      </View>
      <ConsumptionTrend consumption={consumption} unit={meterUnit} />
    </>
  );
}
