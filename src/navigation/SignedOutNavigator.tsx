import { OnboardingScreen } from '../screens/signIn/OnboardingScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { VerifyCodeScreen } from '../screens/signIn/VerifyCodeScreen';
import { AppStack, NavigationRoot, Stack } from './AppStack';

export function SignedOutNavigator() {
  return (
    <NavigationRoot>
      <AppStack>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      </AppStack>
    </NavigationRoot>
  );
}
