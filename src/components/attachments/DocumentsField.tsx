import { useTranslation } from 'react-i18next';

import type { AttachedFile } from '../../db/attachments/files';
import type { AttachmentPicker } from '../../hooks/useAttachmentPicker';
import { getAttachmentTitle } from '../../utils/attachments';
import { FormField } from '../form/FormField';
import { AttachmentAction } from './AttachmentAction';
import { AttachmentGrid } from './AttachmentGrid';
import { AttachmentSourcePicker } from './AttachmentSourcePicker';

interface DocumentsFieldProps {
  label: string;
  files: AttachedFile[];
  picker: AttachmentPicker;
  onRemove: (file: AttachedFile) => void;
}

export function DocumentsField({ label, files, picker, onRemove }: DocumentsFieldProps) {
  const { t } = useTranslation();
  const renderRemoveAction = (file: AttachedFile) => (
    <AttachmentAction
      icon="trash"
      tone="red"
      label={t('photos.remove')}
      targetName={getAttachmentTitle(file)}
      onPress={() => onRemove(file)}
    />
  );
  return (
    <FormField label={label}>
      {files.length > 0 && <AttachmentGrid files={files} renderAction={renderRemoveAction} />}
      <AttachmentSourcePicker kind="document" picker={picker} />
    </FormField>
  );
}
