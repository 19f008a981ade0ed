import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AttachedFile } from '../../db/attachments/files';
import type { AttachmentPicker } from '../../hooks/useAttachmentPicker';
import { AppText } from '../AppText';
import { Spinner } from '../Spinner';
import { AttachmentAction } from './AttachmentAction';

interface AttachmentSourcePickerProps {
  kind: AttachedFile['kind'];
  picker: AttachmentPicker;
}

/** The dashed area that offers the camera, the gallery and, for documents, a PDF. */
export function AttachmentSourcePicker({ kind, picker }: AttachmentSourcePickerProps) {
  const { t } = useTranslation();
  const targetName = t(`photos.kinds.${kind}`);
  return (
    <View className="min-h-18 flex-row flex-wrap content-center justify-center rounded-input border border-dashed border-outline bg-well">
      {picker.pendingKinds.includes(kind) ? (
        <View className="items-center gap-1">
          <Spinner />
          <AppText variant="caption" tone="muted">
            {t('photos.preparing')}
          </AppText>
        </View>
      ) : (
        <>
          <AttachmentAction
            icon="camera"
            label={t('photos.camera')}
            targetName={targetName}
            onPress={() => picker.openCamera(kind)}
          />
          <AttachmentAction
            icon="images"
            label={t('photos.gallery')}
            targetName={targetName}
            onPress={() => picker.openGallery(kind)}
          />
          {kind === 'document' && (
            <AttachmentAction
              icon="file-pdf"
              label={t('photos.pdf')}
              targetName={targetName}
              onPress={picker.openPdfPicker}
            />
          )}
        </>
      )}
    </View>
  );
}
