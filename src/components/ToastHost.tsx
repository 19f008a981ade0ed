import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePrompts } from '../store/prompts';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SlideIn } from './SlideIn';

const SUCCESS_DURATION_MS = 3000;
const ERROR_DURATION_MS = 7000;

export function ToastHost() {
  const toast = usePrompts((prompts) => prompts.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    void notificationAsync(toast.failed ? NotificationFeedbackType.Error : NotificationFeedbackType.Success);
    const timer = setTimeout(
      () => usePrompts.setState({ toast: null }),
      toast.failed ? ERROR_DURATION_MS : SUCCESS_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View pointerEvents="none" className="absolute inset-x-4" style={{ top: insets.top + 8 }}>
      <SlideIn key={toast.message} offsetY={-40}>
        <View
          role="alert"
          className={`w-full max-w-page flex-row items-center gap-3 self-center rounded-input border bg-surface p-3.5 ${toast.failed ? 'border-red' : 'border-green'}`}
          style={{ boxShadow: '0 6px 18px #00000055' }}
        >
          <Icon
            name={toast.failed ? 'exclamation-circle' : 'check-circle'}
            tone={toast.failed ? 'red' : 'green'}
            size={18}
          />
          <AppText variant="strong" className="flex-1">
            {toast.message}
          </AppText>
        </View>
      </SlideIn>
    </View>
  );
}
