import { useTranslation } from 'react-i18next';

import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { Banner } from '../Banner';

/** Visible while the phone is offline or the last sync failed. `message` states the effect on the current screen. */
export function ConnectionBanner({ message }: { message: string }) {
  const { t } = useTranslation();
  const status = useConnectionStatus();
  if (status === 'connected') return null;
  return (
    <Banner
      icon={status === 'offline' ? 'plane' : 'unlink'}
      tint="amber"
      title={t(`sync.${status}`)}
      message={message}
    />
  );
}
