import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { assignmentSchema } from '../../../domain/alert';
import { Card } from '../../components/Card';
import { FormBody } from '../../components/form/FormBody';
import { PickerField } from '../../components/form/PickerField';
import { ControlledTextField } from '../../components/form/TextField';
import { OptionSheet } from '../../components/OptionSheet';
import { Screen } from '../../components/Screen';
import { useAlert } from '../../hooks/useAlerts';
import { usePeople } from '../../hooks/usePeople';
import type { StackProps } from '../../navigation/types';
import { AlertSummary } from './AlertSummary';
import { useSubmitAlertAction } from './useSubmitAlertAction';

export function AssignAlertScreen({ route }: StackProps<'AssignAlert'>) {
  const { t } = useTranslation();
  const detail = useAlert(route.params.id).data;
  const activePeople = usePeople().data?.filter((person) => person.active) ?? [];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(assignmentSchema),
    defaultValues: { assigneeId: '', note: '' },
  });
  const { value: assigneeId, onChange: setAssigneeId } = useController({ control, name: 'assigneeId' }).field;
  const { submitAction, isPending } = useSubmitAlertAction({
    ...route.params,
    isDirty: formState.isDirty,
    successMessage: t('alerts.assigned'),
  });
  const submitAssignment = handleSubmit((assignment) => submitAction({ type: 'assign', ...assignment }));

  return (
    <Screen title={t('alerts.assignTitle')}>
      <FormBody
        submitButton={{
          icon: 'user-plus',
          label: t('alerts.assign'),
          onPress: submitAssignment,
          isLoading: isPending,
        }}
      >
        {detail && (
          <Card>
            <AlertSummary {...detail} />
          </Card>
        )}
        <PickerField
          label={t('alerts.colleague')}
          icon="user"
          value={activePeople.find(({ id }) => id === assigneeId)?.displayName ?? t('common.choose')}
          error={formState.errors.assigneeId?.message}
          onPress={() => setIsSheetOpen(true)}
        />
        <ControlledTextField
          control={control}
          name="note"
          label={t('alerts.note')}
          hint={t('alerts.assignNoteHint')}
          multiline
        />
      </FormBody>
      {isSheetOpen && (
        <OptionSheet
          title={t('alerts.colleague')}
          options={activePeople.map(({ id, displayName, role }) => ({
            value: id,
            label: displayName,
            description: t(`people.roles.${role}`),
          }))}
          value={assigneeId}
          onChange={setAssigneeId}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
