import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { codeRequestSchema } from '../../../domain/account';
import { FormBody } from '../../components/form/FormBody';
import { ControlledTextField } from '../../components/form/TextField';
import { useIsSmsEnabled, useSendCode } from '../../hooks/useAuthentication';
import type { StackProps } from '../../navigation/types';
import { useSignIn } from '../../store/signIn';
import { setSubmitError } from '../../utils/forms';
import { BrandHeader } from './BrandHeader';
import { SessionEndedBanner } from './SessionEndedBanner';

export function SignInScreen({ navigation }: StackProps<'SignIn'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const endedSession = useSignIn((state) => state.ended);
  const isSmsEnabled = useIsSmsEnabled();
  const sendCode = useSendCode();
  const form = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { contact: endedSession?.contact ?? '' },
  });

  const handleSubmit = form.handleSubmit(({ contact }) =>
    sendCode.mutate(contact, {
      onSuccess: () => navigation.navigate('VerifyCode', { contact }),
      onError: (error) => setSubmitError(form, error),
    }),
  );

  return (
    <View className="flex-1" style={{ paddingTop: insets.top }}>
      <FormBody
        error={form.formState.errors.root?.message}
        submitButton={{
          icon: 'sign-in-alt',
          label: t('signIn.submit'),
          onPress: handleSubmit,
          isLoading: sendCode.isPending,
        }}
      >
        <BrandHeader />
        {endedSession && (
          <SessionEndedBanner isDeactivated={endedSession.deactivated} unsentCount={endedSession.unsent} />
        )}
        <ControlledTextField
          control={form.control}
          name="contact"
          label={t(isSmsEnabled ? 'signIn.emailOrPhone' : 'signIn.email')}
          hint={t('signIn.contactHint')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={() => handleSubmit()}
        />
      </FormBody>
    </View>
  );
}
