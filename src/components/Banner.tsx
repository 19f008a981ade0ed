import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { TINTS } from '../theme/tones';
import { AppText } from './AppText';
import type { StatusStyle } from './Badge';
import { Icon } from './Icon';

interface BannerProps extends StatusStyle, PropsWithChildren {
  title?: string;
  message: string;
}

/** An inline notice. `children` are its action buttons. */
export function Banner({ icon, tint, title, message, children }: BannerProps) {
  const { background, border, tone } = TINTS[tint];
  const hasActions = Children.toArray(children).length > 0;
  return (
    <View aria-live="polite" className={`overflow-hidden rounded-row border bg-well ${border}`}>
      <View className={`gap-3 p-3.5 ${background}`}>
        <View className="flex-row items-center gap-3">
          <Icon name={icon} tone={tone} size={18} />
          <View className="flex-1 gap-0.5">
            {title !== undefined && (
              <AppText variant="strong" tone={tone}>
                {title}
              </AppText>
            )}
            <AppText variant="secondary">{message}</AppText>
          </View>
        </View>
        {hasActions && <View className="flex-row flex-wrap gap-2">{children}</View>}
      </View>
    </View>
  );
}

export function ErrorBanner({ message }: { message: string | null | undefined }) {
  return message ? <Banner icon="exclamation-circle" tint="red" message={message} /> : null;
}
