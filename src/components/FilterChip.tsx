import { useState } from 'react';

import { Chip } from './Chip';
import { OptionSheet, type Option } from './OptionSheet';

interface FilterChipProps<Value> {
  title: string;
  icon: string;
  /** Label of the option that clears the filter. */
  anyLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterChip<Value>({
  title,
  icon,
  anyLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        icon={icon}
        label={selectedOption?.label ?? title}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={[{ value: undefined, label: anyLabel }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
