import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { credentialsSchema } from '../../../domain/account';
import { Refusal } from '../../../domain/refusal';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormBody } from '../../components/form/FormBody';
import { ControlledTextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { useCreateSession, useSendCode } from '../../hooks/useAuthentication';
import type { StackProps } from '../../navigation/types';
import { showError, showToast } from '../../store/prompts';
import { setSubmitError } from '../../utils/forms';

const isUnknownAccount = (error: unknown) => error instanceof Refusal && error.body.code === 'no_account';

export function VerifyCodeScreen({ navigation, route }: StackProps<'VerifyCode'>) {
  const { t } = useTranslation();
  const { contact } = route.params;
  const createSession = useCreateSession();
  const sendCode = useSendCode();
  const form = useForm({ resolver: zodResolver(credentialsSchema), defaultValues: { contact, code: '' } });

  const handleSubmit = form.handleSubmit((credentials) =>
    createSession.mutate((api) => api.signIn(credentials), {
      onError(error) {
        if (isUnknownAccount(error)) navigation.navigate('Onboarding', credentials);
        else setSubmitError(form, error);
      },
    }),
  );

  const resendCode = () =>
    sendCode.mutate(contact, {
      onSuccess() {
        form.reset();
        showToast(t('signIn.codeResent'));
      },
      onError: showError,
    });

  return (
    <Screen title={t('signIn.submit')}>
      <FormBody
        error={form.formState.errors.root?.message}
        submitButton={{
          label: t('common.continue'),
          onPress: handleSubmit,
          isLoading: createSession.isPending,
        }}
      >
        <EmptyState
          icon="envelope-open-text"
          title={t('signIn.codeTitle')}
          message={t('signIn.codeSent', { contact })}
        />
        <ControlledTextField
          control={form.control}
          name="code"
          label={t('signIn.code')}
          isLarge
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          enterKeyHint="go"
          onSubmitEditing={() => handleSubmit()}
        />
        <Button
          variant="text"
          label={t('signIn.resendCode')}
          onPress={resendCode}
          isLoading={sendCode.isPending}
        />
      </FormBody>
    </Screen>
  );
}
