import FontAwesome5 from '@expo/vector-icons/FontAwesome5';
import { useQuery } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';

import { useDevice } from '../hooks/useDevice';
import { useSettings } from '../store/settings';
import { sessionWith, useSignIn } from '../store/signIn';
import { useTheme } from '../theme/useTheme';
import { SignedInRoot } from './SignedInRoot';
import { SignedOutNavigator } from './SignedOutNavigator';

const loadStartupResources = () =>
  Promise.allSettled([useSignIn.loaded, useSettings.loaded, loadFonts(FontAwesome5.font)]);

export function RootNavigator() {
  const { scheme } = useTheme();
  const session = useSignIn(sessionWith(useDevice().serverUrl));
  const { isPending } = useQuery({
    queryKey: ['startup'],
    queryFn: loadStartupResources,
    staleTime: Infinity,
  });
  if (isPending) return null;

  return (
    <View className="flex-1 bg-background">
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {session ? <SignedInRoot key={session.token} session={session} /> : <SignedOutNavigator />}
    </View>
  );
}
