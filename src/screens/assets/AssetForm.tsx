import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { assetInputSchema, meterUnitSchema, type AssetInput } from '../../../domain/asset';
import { readTypedNumber } from '../../../domain/typedNumber';
import { CardList } from '../../components/Card';
import { FormBody } from '../../components/form/FormBody';
import { FormField } from '../../components/form/FormField';
import { ControlledTextField } from '../../components/form/TextField';
import { ToggleRow } from '../../components/form/ToggleRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ConnectionBanner } from '../../components/sync/ConnectionBanner';
import { saveAsset } from '../../hooks/useAssets';
import { useEntryTotal } from '../../hooks/useEntries';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useChange } from '../../hooks/useWorkspace';
import { showToast } from '../../store/prompts';
import { setSubmitError } from '../../utils/forms';
import { DECIMAL_MARK, formatForField } from '../../utils/numbers';

const SENSOR_FIELDS = ['hasFuelSensor', 'hasGps'] as const;

/** Returns null for an empty input, and NaN, which the schema rejects, for an unparsable one. */
function parseTankSize(input: string): number | null | undefined {
  return input.trim() ? (readTypedNumber(input, DECIMAL_MARK) ?? NaN) : null;
}

const formSchema = assetInputSchema.extend({
  tankLitres: z.string().transform(parseTankSize).pipe(assetInputSchema.shape.tankLitres),
});

interface AssetFormProps {
  /** `version` is 0 for an asset that the server does not have yet. */
  asset: AssetInput & { id: string; version: number };
  onSaved: (input: AssetInput) => void;
}

export function AssetForm({ asset, onSaved }: AssetFormProps) {
  const { t } = useTranslation();
  const hasEntries = Boolean(useEntryTotal({ assetId: asset.id })?.count);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      ...asset,
      tankLitres: formatForField(asset.tankLitres ?? null),
      trackerId: asset.trackerId ?? '',
    },
  });
  const { control } = form;
  const { errors, isDirty } = form.formState;
  const allowLeaving = useLeaveGuard(isDirty);
  const saveMutation = useChange((workspace, input: AssetInput) => saveAsset(workspace, asset, input), {
    onSuccess(_result, input) {
      showToast(t('assets.saved'));
      allowLeaving();
      onSaved(input);
    },
    onError: (error) => setSubmitError(form, error),
  });
  const handleSubmit = form.handleSubmit((input) => saveMutation.mutate(input));
  const unitOptions = meterUnitSchema.options.map((value) => ({ value, label: t(`assets.units.${value}`) }));

  return (
    <FormBody
      error={errors.root?.message}
      submitButton={{
        icon: 'check',
        label: t('assets.save'),
        onPress: handleSubmit,
        isLoading: saveMutation.isPending,
      }}
    >
      {asset.version > 0 && <ConnectionBanner message={t('assets.editOffline')} />}
      <ControlledTextField
        control={control}
        name="code"
        label={t('assets.fields.code')}
        hint={t('assets.hints.code')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ControlledTextField control={control} name="name" label={t('assets.fields.name')} />
      <FormField
        label={t('assets.fields.meterUnit')}
        hint={hasEntries ? t('assets.hints.meterUnit') : undefined}
        error={errors.meterUnit?.message}
      >
        <Controller
          control={control}
          name="meterUnit"
          render={({ field }) => (
            <SegmentedControl
              label={t('assets.fields.meterUnit')}
              options={unitOptions}
              value={field.value}
              onChange={field.onChange}
              isDisabled={hasEntries}
            />
          )}
        />
      </FormField>
      <ControlledTextField
        control={control}
        name="tankLitres"
        label={t('assets.fields.tankLitres')}
        hint={t('assets.hints.tankLitres')}
        placeholder={t('common.optional')}
        inputMode="decimal"
      />
      <CardList>
        {SENSOR_FIELDS.map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <ToggleRow
                label={t(`assets.fields.${name}`)}
                hint={t(`assets.hints.${name}`)}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      </CardList>
      <ControlledTextField
        control={control}
        name="trackerId"
        label={t('assets.fields.trackerId')}
        hint={t('assets.hints.trackerId')}
        placeholder={t('common.optional')}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormBody>
  );
}
