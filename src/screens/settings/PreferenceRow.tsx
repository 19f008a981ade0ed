import { useState } from 'react';

import { MenuRow } from '../../components/Menu';
import { OptionSheet, type OptionSheetProps } from '../../components/OptionSheet';

export function PreferenceRow<Value>({
  icon,
  ...sheetProps
}: Omit<OptionSheetProps<Value>, 'onClose'> & { icon: string }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = sheetProps.options.find((option) => option.value === sheetProps.value);
  return (
    <>
      <MenuRow
        icon={icon}
        label={sheetProps.title}
        description={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
