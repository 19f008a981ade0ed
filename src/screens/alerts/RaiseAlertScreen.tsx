import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { raisingSchema } from '../../../domain/alert';
import { AssetSelectSheet } from '../../components/assets/AssetSelectSheet';
import { FormBody } from '../../components/form/FormBody';
import { PickerField } from '../../components/form/PickerField';
import { ControlledTextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { useAsset } from '../../hooks/useAssets';
import type { StackProps } from '../../navigation/types';
import { useSubmitAlertAction } from './useSubmitAlertAction';

export function RaiseAlertScreen({ route }: StackProps<'RaiseAlert'>) {
  const { t } = useTranslation();
  const [id] = useState(randomUUID);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(raisingSchema),
    defaultValues: { title: '', description: '', assetId: route.params?.assetId ?? null },
  });
  const { value: assetId, onChange: setAssetId } = useController({ control, name: 'assetId' }).field;
  const asset = useAsset(assetId).data?.asset;
  const { submitAction, isPending } = useSubmitAlertAction({
    id,
    seenVersion: 0,
    opensDetail: true,
    isDirty: formState.isDirty,
    successMessage: t('alerts.raised'),
  });
  const submitAlert = handleSubmit((values) => submitAction({ type: 'raise', ...values }));

  return (
    <Screen title={t('alerts.new')}>
      <FormBody
        submitButton={{ icon: 'flag', label: t('alerts.raise'), onPress: submitAlert, isLoading: isPending }}
      >
        <ControlledTextField control={control} name="title" label={t('alerts.title')} autoFocus />
        <PickerField
          label={t('entries.fields.assetId')}
          icon="truck"
          value={asset?.code ?? t('alerts.noAsset')}
          onPress={() => setIsSheetOpen(true)}
        />
        <ControlledTextField
          control={control}
          name="description"
          label={t('alerts.description')}
          placeholder={t('common.optional')}
          multiline
        />
      </FormBody>
      {isSheetOpen && (
        <AssetSelectSheet
          emptyLabel={t('alerts.noAsset')}
          value={assetId ?? undefined}
          onChange={(value) => setAssetId(value ?? null)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
