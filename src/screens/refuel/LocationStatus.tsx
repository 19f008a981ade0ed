import { useTranslation } from 'react-i18next';

import { IconLabel } from '../../components/IconLabel';
import { PermissionBanner } from '../../components/PermissionBanner';
import { formatPosition } from '../../utils/position';
import type { RefuelFormState } from './useRefuelForm';

export function LocationStatus({ location }: Pick<RefuelFormState, 'location'>) {
  const { t } = useTranslation();
  const { permission, position, seekAgain } = location;
  if (permission?.granted === false)
    return <PermissionBanner feature="location" permission={permission} onRetry={seekAgain} />;
  if (position === undefined) return <IconLabel icon="location-arrow" label={t('refuel.findingPosition')} />;
  return <IconLabel icon="map-marker-alt" label={formatPosition(position) ?? t('photos.noGps')} />;
}
