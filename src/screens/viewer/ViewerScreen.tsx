import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { PermissionBanner } from '../../components/PermissionBanner';
import { PAGE_CLASS, Screen, ScreenFooter } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { isPdf, useFileUri, useRemoveAttachment, useSaveToDevice } from '../../hooks/useAttachments';
import type { StackProps } from '../../navigation/types';
import { confirm, showToast } from '../../store/prompts';
import { getAttachmentTitle } from '../../utils/attachments';
import { messageOf } from '../../utils/errors';
import { PdfViewer } from './PdfViewer';
import { ZoomableImage } from './ZoomableImage';

export function ViewerScreen({ navigation, route }: StackProps<'Viewer'>) {
  const { t } = useTranslation();
  const { file, canRemove } = route.params;
  const title = getAttachmentTitle(file);
  const { data: previewUri } = useFileUri(file, 'preview');
  const { data: fileUri, error, isFetching, refetch } = useFileUri(file, 'full');
  const imageUri = isPdf(file) ? null : (fileUri ?? previewUri);
  const saveToDevice = useSaveToDevice(file);
  const deniedPermission = saveToDevice.data;
  const removeAttachment = useRemoveAttachment(() => {
    showToast(t('photos.removed'));
    navigation.goBack();
  });

  const saveFile = () => fileUri && saveToDevice.mutate(fileUri);
  const confirmRemove = () =>
    confirm({ ...t('photos.confirmRemove', { returnObjects: true }), danger: true }, () =>
      removeAttachment.mutate(file.id),
    );

  return (
    <Screen title={title}>
      <View className="flex-1 bg-black">
        {imageUri && <ZoomableImage uri={imageUri} label={title} />}
        {fileUri && isPdf(file) && <PdfViewer file={file} />}
        <View pointerEvents="box-none" className={`${PAGE_CLASS} absolute top-0 gap-3 p-4`}>
          {isFetching && !fileUri && <Spinner tone="white" />}
          {error && (
            <Banner
              icon="cloud-download-alt"
              tint="amber"
              title={t('photos.notDownloaded')}
              message={messageOf(error)}
            >
              <Button variant="secondary" label={t('common.tryAgain')} onPress={refetch} className="grow" />
            </Banner>
          )}
          {deniedPermission && (
            <PermissionBanner feature="gallery" permission={deniedPermission} onRetry={saveFile} />
          )}
        </View>
      </View>
      <ScreenFooter>
        {canRemove && (
          <Button
            variant="danger"
            icon="trash"
            label={t('photos.remove')}
            onPress={confirmRemove}
            className="grow"
          />
        )}
        <Button
          icon="download"
          label={t('photos.saveToDevice')}
          onPress={saveFile}
          isDisabled={!fileUri}
          isLoading={saveToDevice.isPending}
          className="grow"
        />
      </ScreenFooter>
    </Screen>
  );
}
