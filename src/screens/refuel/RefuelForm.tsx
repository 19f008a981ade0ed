import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { UNIT_SYMBOL } from '../../../domain/asset';
import { AssetSummary } from '../../components/assets/AssetSummary';
import { Card, CardList } from '../../components/Card';
import { FormBody } from '../../components/form/FormBody';
import { TextField } from '../../components/form/TextField';
import { ToggleRow } from '../../components/form/ToggleRow';
import { LocationStatus } from './LocationStatus';
import { OccurredAtField } from './OccurredAtField';
import { QuantityField } from './QuantityField';
import { RefuelAttachments } from './RefuelAttachments';
import { useQuantityMessages } from './useQuantityMessages';
import { useRefuelForm, type RefuelFormData } from './useRefuelForm';

const TOGGLE_FIELDS = ['isFullTank', 'isBowser', 'meterNotWorking'] as const;

export function RefuelForm(formData: RefuelFormData) {
  const { t } = useTranslation();
  const form = useRefuelForm(formData);
  const { draft, updateDraft, isSubmitted } = form;
  const { errors } = form.parsed;
  const messages = useQuantityMessages(form);
  const litresRef = useRef<TextInput>(null);
  const readingRef = useRef<TextInput>(null);
  const notesRef = useRef<TextInput>(null);

  function handleSave() {
    form.submitForm();
    if (errors.litres) litresRef.current?.focus();
    else if (errors.reading) readingRef.current?.focus();
    else if (errors.notes) notesRef.current?.focus();
  }

  function setToggle(field: (typeof TOGGLE_FIELDS)[number], value: boolean) {
    updateDraft(field === 'meterNotWorking' ? { meterNotWorking: value, reading: '' } : { [field]: value });
  }

  return (
    <FormBody
      error={form.picker.errorMessage ?? (isSubmitted ? errors.occurredAt : null)}
      submitButton={{ icon: 'check', label: t('common.save'), onPress: handleSave, isLoading: form.isSaving }}
    >
      {formData.asset && (
        <Card className="flex-row items-center py-3">
          <AssetSummary asset={formData.asset} />
        </Card>
      )}
      <QuantityField
        ref={litresRef}
        label={t('entries.fields.litres')}
        unit="L"
        value={draft.litres}
        onChangeText={(litres) => updateDraft({ litres })}
        autoFocus={!draft.seen}
        onNext={draft.meterNotWorking ? undefined : () => readingRef.current?.focus()}
        isSubmitted={isSubmitted}
        error={errors.litres}
        {...messages.litres}
      />
      {!draft.meterNotWorking && (
        <QuantityField
          ref={readingRef}
          label={t('refuel.reading', { unit: UNIT_SYMBOL[draft.meterUnit] })}
          unit={UNIT_SYMBOL[draft.meterUnit]}
          value={draft.reading}
          onChangeText={(reading) => updateDraft({ reading })}
          isSubmitted={isSubmitted}
          error={errors.reading}
          {...messages.reading}
        />
      )}
      <CardList>
        {TOGGLE_FIELDS.map((field) => (
          <ToggleRow
            key={field}
            label={t(`entries.fields.${field}`)}
            hint={t(`refuel.hints.${field}`)}
            value={draft[field]}
            onChange={(value) => setToggle(field, value)}
          />
        ))}
      </CardList>
      <RefuelAttachments files={form.files} picker={form.picker} removeFile={form.removeFile} />
      <LocationStatus location={form.location} />
      <OccurredAtField
        value={draft.occurredAt}
        onChange={(occurredAt) => updateDraft({ occurredAt })}
        error={errors.occurredAt}
      />
      <TextField
        ref={notesRef}
        label={t('entries.fields.notes')}
        placeholder={t('common.optional')}
        multiline
        value={draft.notes}
        onChangeText={(notes) => updateDraft({ notes })}
        error={errors.notes}
      />
    </FormBody>
  );
}
