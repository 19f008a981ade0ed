import { useMutation } from '@tanstack/react-query';
import type { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton } from '../../components/Button';
import { Screen, ScreenFooter } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import type { Picture } from '../../device/pickers';
import { useDevice } from '../../hooks/useDevice';
import type { StackProps } from '../../navigation/types';
import { usePhotoWork } from '../../store/photoWork';
import { showError } from '../../store/prompts';
import { CameraPreview } from './CameraPreview';

function Viewfinder({
  onCapture,
  onOpenGallery,
}: {
  onCapture: (uri: string) => void;
  onOpenGallery: () => void;
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const capture = useMutation({
    mutationFn: async () => cameraRef.current?.takePictureAsync(),
    onSuccess: (photo) => photo && onCapture(photo.uri),
    onError: showError,
  });

  return (
    <CameraPreview
      ref={cameraRef}
      feature="camera"
      onCameraReady={() => setIsReady(true)}
      fallbackAction={
        <Button icon="images" label={t('camera.useGallery')} onPress={onOpenGallery} className="w-full" />
      }
    >
      <View
        className="absolute inset-x-0 bottom-0 flex-row items-center justify-evenly bg-black/70 pt-4"
        style={{ paddingBottom: insets.bottom + 16 }}
      >
        <IconButton
          icon="images"
          tone="white"
          label={t('camera.useGallery')}
          onPress={onOpenGallery}
          className="bg-white/20"
        />
        <Touchable
          aria-label={t('camera.takePhoto')}
          disabled={!isReady || capture.isPending}
          onPress={() => capture.mutate()}
          className="h-20 w-20 rounded-full border-4 border-white p-1"
        >
          <View className="flex-1 rounded-full bg-primary" />
        </Touchable>
        <View className="w-12" />
      </View>
    </CameraPreview>
  );
}

export function CameraScreen({ navigation, route }: StackProps<'Camera'>) {
  const { t } = useTranslation();
  const { pickers } = useDevice();
  const [capturedUri, setCapturedUri] = useState<string | null>(null);
  const title = t(`photos.kinds.${route.params.kind}`);

  function submitPicture(picture: Picture | null) {
    // The focus check ignores a second tap during the closing transition.
    if (!picture || !navigation.isFocused()) return;
    usePhotoWork.getState().onPicture?.(picture);
    navigation.goBack();
  }

  return (
    <Screen title={title}>
      {capturedUri ? (
        <>
          <Image
            aria-label={title}
            source={{ uri: capturedUri }}
            resizeMode="contain"
            resizeMethod="resize"
            className="flex-1 bg-black"
          />
          <ScreenFooter>
            <Button
              variant="secondary"
              icon="redo"
              label={t('camera.retake')}
              onPress={() => setCapturedUri(null)}
              className="grow"
            />
            <Button
              icon="check"
              label={t('camera.usePhoto')}
              onPress={() => submitPicture({ uri: capturedUri, source: 'camera' })}
              className="grow"
            />
          </ScreenFooter>
        </>
      ) : (
        <Viewfinder
          onCapture={setCapturedUri}
          onOpenGallery={() => pickers.picture().then(submitPicture, showError)}
        />
      )}
    </Screen>
  );
}
