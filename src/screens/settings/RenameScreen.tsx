import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { organisationNameSchema, profileSchema } from '../../../domain/account';
import { FormBody } from '../../components/form/FormBody';
import { ControlledTextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { ConnectionBanner } from '../../components/sync/ConnectionBanner';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { renameMe, renameOrganisation } from '../../hooks/useOrganisation';
import { useChange } from '../../hooks/useWorkspace';
import type { StackProps } from '../../navigation/types';
import { showToast } from '../../store/prompts';
import { setSubmitError } from '../../utils/forms';

const TARGETS = {
  profile: { schema: z.object({ name: profileSchema.shape.displayName }), saveName: renameMe },
  organisation: { schema: organisationNameSchema, saveName: renameOrganisation },
};

export function RenameScreen({ navigation, route }: StackProps<'Rename'>) {
  const { t } = useTranslation();
  const { target, currentName } = route.params;
  const { schema, saveName } = TARGETS[target];
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { name: currentName } });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const saveMutation = useChange(saveName, {
    onSuccess() {
      showToast(t('common.saved'));
      allowLeaving();
      navigation.goBack();
    },
    onError: (error) => setSubmitError(form, error),
  });
  const handleSubmit = form.handleSubmit(({ name }) => saveMutation.mutate(name));

  return (
    <Screen title={t(`settings.${target}.title`)}>
      <FormBody
        error={form.formState.errors.root?.message}
        submitButton={{
          icon: 'check',
          label: t('common.save'),
          onPress: handleSubmit,
          isLoading: saveMutation.isPending,
        }}
      >
        <ConnectionBanner message={t('common.changeNeedsConnection')} />
        <ControlledTextField
          control={form.control}
          name="name"
          label={t(`settings.${target}.name`)}
          autoFocus
          autoCapitalize="words"
          onSubmitEditing={() => handleSubmit()}
        />
      </FormBody>
    </Screen>
  );
}
