import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import type { Permission } from '../device/permission';
import { useDevice } from '../hooks/useDevice';
import { showError } from '../store/prompts';
import { Banner } from './Banner';
import { Button } from './Button';

const ICONS = { camera: 'camera', scanner: 'qrcode', location: 'map-marker-alt', gallery: 'images' };

interface PermissionBannerProps extends PropsWithChildren {
  feature: keyof typeof ICONS;
  permission: Permission;
  onRetry: () => unknown;
}

/** Explains a denied permission. `children` are buttons for alternatives that do not require it. */
export function PermissionBanner({ feature, permission, onRetry, children }: PermissionBannerProps) {
  const { t } = useTranslation();
  const { outlets } = useDevice();
  return (
    <Banner
      icon={ICONS[feature]}
      tint="amber"
      title={t(`permissions.${feature}.title`)}
      message={t(`permissions.${feature}.message`)}
    >
      {children}
      {!permission.canAskAgain && (
        <Button
          variant="secondary"
          label={t('permissions.openSettings')}
          onPress={() => outlets.openSettings().catch(showError)}
          className="grow"
        />
      )}
      <Button
        variant="secondary"
        label={t(permission.canAskAgain ? 'permissions.allow' : 'common.tryAgain')}
        onPress={onRetry}
        className="grow"
      />
    </Banner>
  );
}
