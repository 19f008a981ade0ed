import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { CameraView, type CameraViewProps } from 'expo-camera';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/Button';
import { PermissionBanner } from '../../components/PermissionBanner';
import { ScreenBody } from '../../components/Screen';
import { useDevice } from '../../hooks/useDevice';

interface CameraPreviewProps extends CameraViewProps {
  ref?: Ref<CameraView>;
  feature: 'camera' | 'scanner';
  /** The button offered when the camera is denied or unavailable. */
  fallbackAction: ReactNode;
}

/** A live preview with a torch toggle. It requests the permission, and overlays `children` once granted. */
export function CameraPreview({ feature, fallbackAction, children, ...cameraProps }: CameraPreviewProps) {
  const { t } = useTranslation();
  const { pickers } = useDevice();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasMountError, setHasMountError] = useState(false);
  const {
    data: permission,
    isError,
    refetch,
  } = useQuery({ queryKey: ['cameraPermission'], queryFn: pickers.askForCamera, gcTime: 0 });

  if (isError || hasMountError) {
    return (
      <ScreenBody>
        <Banner icon="video-slash" tint="amber" {...t('camera.unavailable', { returnObjects: true })}>
          {fallbackAction}
        </Banner>
      </ScreenBody>
    );
  }
  if (permission?.granted === false) {
    return (
      <ScreenBody>
        <PermissionBanner feature={feature} permission={permission} onRetry={refetch}>
          {fallbackAction}
        </PermissionBanner>
      </ScreenBody>
    );
  }
  return (
    <View className="flex-1 bg-black">
      {permission && isFocused && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={isTorchOn}
          onMountError={() => setHasMountError(true)}
          {...cameraProps}
        />
      )}
      {children}
      <IconButton
        icon="bolt"
        tone={isTorchOn ? 'coal' : 'white'}
        label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
        onPress={() => setIsTorchOn(!isTorchOn)}
        className={`absolute right-4 top-4 ${isTorchOn ? 'bg-primary' : 'bg-black/70'}`}
      />
    </View>
  );
}
