import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { statusChangeSchema } from '../../../domain/alert';
import { DocumentsField } from '../../components/attachments/DocumentsField';
import { Card } from '../../components/Card';
import { FormBody } from '../../components/form/FormBody';
import { ControlledTextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import type { AttachedFile } from '../../db/attachments/files';
import { useAlert } from '../../hooks/useAlerts';
import { useAttachmentPicker } from '../../hooks/useAttachmentPicker';
import { useDevice } from '../../hooks/useDevice';
import type { StackProps } from '../../navigation/types';
import { seekPosition } from '../../services/photos/position';
import { AlertSummary } from './AlertSummary';
import { useSubmitAlertAction } from './useSubmitAlertAction';

const formSchema = z.object({ note: statusChangeSchema.shape.note, files: z.custom<AttachedFile[]>() });

export function AlertStatusScreen({ route }: StackProps<'AlertStatus'>) {
  const { t } = useTranslation();
  const { locator } = useDevice();
  const { id, status } = route.params;
  const detail = useAlert(id).data;
  const { control, formState, getValues, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { note: '', files: [] },
  });
  const { value: files, onChange: setFiles } = useController({ control, name: 'files' }).field;
  const picker = useAttachmentPicker({
    assetCode: detail?.asset?.code,
    getPosition: () => seekPosition(locator).inTime(),
    onFileReady: (file) => setFiles([...getValues('files'), file]),
  });
  const { submitAction, isPending } = useSubmitAlertAction({
    ...route.params,
    isDirty: formState.isDirty || picker.pendingKinds.length > 0,
    successMessage: t(`alerts.statusForm.${status}.success`),
  });

  const submitStatus = handleSubmit(async ({ note }) => {
    if (await picker.waitForPendingFiles())
      submitAction({ type: 'status', status, note }, getValues('files'));
  });

  return (
    <Screen title={t(`alerts.statusForm.${status}.title`)}>
      <FormBody
        error={picker.errorMessage}
        submitButton={{
          icon: 'check',
          label: t(`alerts.statusForm.${status}.submit`),
          onPress: submitStatus,
          isLoading: isPending || formState.isSubmitting,
        }}
      >
        {detail && (
          <Card>
            <AlertSummary {...detail} />
          </Card>
        )}
        <ControlledTextField
          control={control}
          name="note"
          label={t('alerts.note')}
          placeholder={t('common.optional')}
          multiline
        />
        <DocumentsField
          label={t('photos.section')}
          files={files}
          picker={picker}
          onRemove={(removedFile) => setFiles(files.filter((file) => file.id !== removedFile.id))}
        />
      </FormBody>
    </Screen>
  );
}
