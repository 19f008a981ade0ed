import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';

export function SessionEndedBanner({
  isDeactivated,
  unsentCount,
}: {
  isDeactivated: boolean;
  unsentCount: number;
}) {
  const { t } = useTranslation();
  const reason = isDeactivated ? 'deactivated' : 'expired';
  return (
    <Banner
      icon="user-lock"
      tint={isDeactivated ? 'red' : 'amber'}
      title={t(`signIn.${reason}.title`)}
      message={t(`signIn.${reason}.message`, { count: unsentCount })}
    />
  );
}
