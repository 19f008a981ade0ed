import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorBanner } from '../Banner';
import { Button, type ButtonProps } from '../Button';
import { PAGE_CLASS, ScreenFooter } from '../Screen';

/** Space kept visible below the focused input, for its error and hint. */
const FIELD_MESSAGE_HEIGHT = 56;

interface FormBodyProps extends PropsWithChildren {
  submitButton: ButtonProps;
  /** A submission error that belongs to no single field. */
  error?: string | null;
}

/** Scrollable fields, with the submit button pinned above the keyboard. */
export function FormBody({ submitButton, error, children }: FormBodyProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_MESSAGE_HEIGHT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className={`${PAGE_CLASS} grow gap-4 p-4`}>{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <ScreenFooter>
          <View className="flex-1 gap-3">
            <ErrorBanner message={error} />
            <Button {...submitButton} />
          </View>
        </ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}
