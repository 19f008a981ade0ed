import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './Button';

/** Centres content and limits its width on tablets. */
export const PAGE_CLASS = 'w-full max-w-page self-center';

interface ScreenProps extends PropsWithChildren {
  title: string;
  headerAction?: ReactNode;
}

/** A stack screen with a back button. */
export function Screen({ title, headerAction, children }: ScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1">
      <View className="border-b border-line bg-surface" style={{ paddingTop: insets.top }}>
        <View className={`${PAGE_CLASS} min-h-14 flex-row items-center gap-1 px-1`}>
          <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
          <AppText role="heading" variant="title" numberOfLines={1} className="flex-1">
            {title}
          </AppText>
          {headerAction}
        </View>
      </View>
      {children}
    </View>
  );
}

/** A root screen of the tab bar. */
export function TabScreen({
  title,
  headerAction,
  children,
}: Omit<ScreenProps, 'title'> & { title: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1" style={{ paddingTop: insets.top }}>
      <View className={`${PAGE_CLASS} min-h-16 flex-row items-center pl-4 pr-2`}>
        <AppText role="heading" variant="figure" numberOfLines={1} className="flex-1">
          {title}
        </AppText>
        {headerAction}
      </View>
      {children}
    </View>
  );
}

export function ScreenBody({ children, ...scrollProps }: ScrollViewProps) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" {...scrollProps}>
      <View className={`${PAGE_CLASS} gap-3 p-4`} style={{ marginBottom: insets.bottom }}>
        {children}
      </View>
    </ScrollView>
  );
}

/** Pins a screen's main actions above the home indicator. */
export function ScreenFooter({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <View className="border-t border-line bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View className={`${PAGE_CLASS} flex-row flex-wrap gap-3 px-4 py-3`}>{children}</View>
    </View>
  );
}
