import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SectionHeadingProps {
  title: string;
  link?: { label: string; onPress: () => void };
}

export function SectionHeading({ title, link }: SectionHeadingProps) {
  return (
    <View className={`flex-row items-center gap-2 ${link ? '-mb-3 -mt-1' : 'pt-2'}`}>
      <View className="h-4 w-1 rounded-full bg-primary" />
      <AppText role="heading" variant="heading" tone="amber" className="flex-1">
        {title}
      </AppText>
      {link && (
        <Touchable onPress={link.onPress} className="flex-row items-center gap-1.5 pl-3">
          <AppText variant="label" tone="muted">
            {link.label}
          </AppText>
          <Icon name="chevron-right" size={11} />
        </Touchable>
      )}
    </View>
  );
}

export function Section({ children, ...headingProps }: PropsWithChildren<SectionHeadingProps>) {
  return (
    <View className="gap-3">
      <SectionHeading {...headingProps} />
      {children}
    </View>
  );
}
