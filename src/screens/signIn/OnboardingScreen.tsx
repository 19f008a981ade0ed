import { zodResolver } from '@hookform/resolvers/zod';
import { getCalendars } from 'expo-localization';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { joiningSchema, organisationNameSchema, profileSchema } from '../../../domain/account';
import { AppText } from '../../components/AppText';
import { FormBody } from '../../components/form/FormBody';
import { ControlledTextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useCreateSession } from '../../hooks/useAuthentication';
import type { StackProps } from '../../navigation/types';
import { setSubmitError } from '../../utils/forms';

const MODES = ['join', 'create'] as const;

const formSchema = z.discriminatedUnion('mode', [
  joiningSchema.extend({ mode: z.literal('join'), name: z.string() }),
  profileSchema.extend({
    mode: z.literal('create'),
    inviteCode: z.string(),
    ...organisationNameSchema.shape,
  }),
]);

export function OnboardingScreen({ route }: StackProps<'Onboarding'>) {
  const { t } = useTranslation();
  const createSession = useCreateSession();
  const form = useForm<z.infer<typeof formSchema>>({
    resolver: zodResolver(formSchema),
    defaultValues: { mode: 'join', displayName: '', inviteCode: '', name: '' },
  });
  const { control } = form;
  const mode = useWatch({ control, name: 'mode' });

  const handleSubmit = form.handleSubmit(({ displayName, inviteCode, name }) => {
    const account = { ...route.params, displayName };
    const timeZone = getCalendars()[0].timeZone ?? 'UTC';
    createSession.mutate(
      (api) =>
        mode === 'join' ? api.signIn({ ...account, inviteCode }) : api.found({ ...account, name, timeZone }),
      {
        onError: (error) => setSubmitError(form, error),
      },
    );
  });

  return (
    <Screen title={t('signIn.welcome')}>
      <FormBody
        error={form.formState.errors.root?.message}
        submitButton={{
          label: t(`signIn.${mode}.submit`),
          onPress: handleSubmit,
          isLoading: createSession.isPending,
        }}
      >
        <SegmentedControl
          label={t('signIn.welcome')}
          options={MODES.map((value) => ({ value, label: t(`signIn.${value}.tab`) }))}
          value={mode}
          onChange={(value) => form.setValue('mode', value)}
        />
        <AppText tone="muted">{t(`signIn.${mode}.description`)}</AppText>
        <ControlledTextField
          control={control}
          name="displayName"
          label={t('settings.profile.name')}
          autoComplete="name"
          autoCapitalize="words"
        />
        {mode === 'join' ? (
          <ControlledTextField
            key="inviteCode"
            control={control}
            name="inviteCode"
            label={t('people.inviteCode')}
            isLarge
            autoCapitalize="characters"
            autoCorrect={false}
          />
        ) : (
          <ControlledTextField
            key="name"
            control={control}
            name="name"
            label={t('settings.organisation.name')}
            autoCapitalize="words"
          />
        )}
      </FormBody>
    </Screen>
  );
}
