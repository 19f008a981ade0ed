import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DocumentsField } from '../../components/attachments/DocumentsField';
import { PhotoSlot } from '../../components/attachments/PhotoSlot';
import type { RefuelFormState } from './useRefuelForm';

export function RefuelAttachments({
  files,
  picker,
  removeFile,
}: Pick<RefuelFormState, 'files' | 'picker' | 'removeFile'>) {
  const { t } = useTranslation();
  const receiptPhoto = files.findLast((file) => file.kind === 'receipt');
  const meterPhoto = files.findLast((file) => file.kind === 'meter');
  const otherFiles = files.filter((file) => file !== receiptPhoto && file !== meterPhoto);
  return (
    <>
      <View className="flex-row gap-3">
        <PhotoSlot kind="receipt" file={receiptPhoto} picker={picker} onRemove={removeFile} />
        <PhotoSlot kind="meter" file={meterPhoto} picker={picker} onRemove={removeFile} />
      </View>
      <DocumentsField
        label={t('photos.documents')}
        files={otherFiles}
        picker={picker}
        onRemove={removeFile}
      />
    </>
  );
}
