import { View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-row border border-line bg-surface ${isDisabled ? 'opacity-60' : ''}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            className="flex-1 p-1"
          >
            <View className={`grow justify-center rounded-input px-1 py-1 ${isSelected ? 'bg-primary' : ''}`}>
              <AppText variant="strong" tone={isSelected ? 'coal' : 'muted'} className="text-center">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
