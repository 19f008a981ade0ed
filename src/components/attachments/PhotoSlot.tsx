import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AttachedFile } from '../../db/attachments/files';
import type { AttachmentPicker } from '../../hooks/useAttachmentPicker';
import { FormField } from '../form/FormField';
import { AttachmentAction } from './AttachmentAction';
import { AttachmentSourcePicker } from './AttachmentSourcePicker';
import { Thumbnail } from './Thumbnail';

interface PhotoSlotProps {
  kind: 'receipt' | 'meter';
  file: AttachedFile | undefined;
  picker: AttachmentPicker;
  onRemove: (file: AttachedFile) => void;
}

export function PhotoSlot({ kind, file, picker, onRemove }: PhotoSlotProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = t(`photos.kinds.${kind}`);
  return (
    <View className="flex-1">
      <FormField label={label}>
        {file && !picker.pendingKinds.includes(kind) ? (
          <View>
            <Thumbnail
              file={file}
              hasCaption={false}
              onPress={() => navigation.navigate('Viewer', { file, canRemove: false })}
            />
            <View className="flex-row flex-wrap">
              <AttachmentAction
                icon="camera"
                label={t('photos.change')}
                targetName={label}
                onPress={() => picker.openCamera(kind)}
              />
              <AttachmentAction
                icon="trash"
                tone="red"
                label={t('photos.remove')}
                targetName={label}
                onPress={() => onRemove(file)}
              />
            </View>
          </View>
        ) : (
          <AttachmentSourcePicker kind={kind} picker={picker} />
        )}
      </FormField>
    </View>
  );
}
