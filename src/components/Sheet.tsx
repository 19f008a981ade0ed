import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeRoot } from '../theme/ThemeRoot';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { SlideIn } from './SlideIn';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** A bottom sheet, visible while mounted. Android's back button calls `onClose`. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeRoot>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View className="flex-1 bg-black/60" style={{ paddingTop: insets.top }}>
            <Pressable accessible={false} tabIndex={-1} onPress={onClose} className="min-h-6 flex-1" />
            <SlideIn offsetY={80}>
              <View
                className="w-full max-w-page shrink self-center rounded-t-sheet bg-surface"
                style={{ paddingBottom: insets.bottom }}
              >
                <View className="flex-row items-center pl-4 pr-1 pt-2">
                  <AppText role="heading" variant="title" className="flex-1 py-2">
                    {title}
                  </AppText>
                  <IconButton icon="times" tone="muted" label={t('common.close')} onPress={onClose} />
                </View>
                {children}
              </View>
            </SlideIn>
          </View>
        </KeyboardAvoidingView>
      </ThemeRoot>
    </Modal>
  );
}

export function SheetBody({ children }: PropsWithChildren) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 pb-4 pt-1">
      {children}
    </ScrollView>
  );
}
