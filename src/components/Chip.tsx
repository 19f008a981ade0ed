import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: string;
  /** `radio` selects a value directly; `button` opens a selector. */
  role?: 'radio' | 'button';
}

export function Chip({ label, isSelected, onPress, icon, role = 'button' }: ChipProps) {
  const colorClass = isSelected ? 'border-primary bg-primary' : 'border-line bg-surface';
  const iconTone = isSelected ? 'coal' : 'muted';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={onPress}
      className="justify-center"
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-sheet border px-3 ${colorClass}`}
      >
        {icon && <Icon name={icon} tone={iconTone} size={12} />}
        <AppText variant="label" tone={isSelected ? 'coal' : 'ink'} numberOfLines={1} className="max-w-60">
          {label}
        </AppText>
        {role === 'button' && <Icon name="chevron-down" tone={iconTone} size={10} />}
      </View>
    </Touchable>
  );
}

/** Scrolls edge to edge inside a container that has the standard gutter. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
