import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
  header?: ReactElement;
  onEndReached?: () => void;
}

export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
  header,
  onEndReached,
}: OptionSheetProps<Value>) {
  function selectOption(option: Option<Value>) {
    onChange(option.value);
    onClose();
  }

  function renderOption(option: Option<Value>) {
    const isSelected = option.value === value;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => selectOption(option)}
        className={`flex-row items-center gap-3 rounded-row border bg-well px-3.5 py-2.5 ${isSelected ? 'border-primary' : 'border-line'}`}
      >
        <View className="flex-1">
          <AppText variant="strong">{option.label}</AppText>
          {option.description !== undefined && (
            <AppText variant="secondary" tone="muted">
              {option.description}
            </AppText>
          )}
        </View>
        {isSelected && <Icon name="check" tone="amber" />}
      </Touchable>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {header && <View className="px-4 pb-2">{header}</View>}
      <FlatList
        data={options}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        onEndReached={onEndReached}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 pb-4 pt-1"
      />
    </Sheet>
  );
}
