import { Pressable, Switch, View } from 'react-native';

import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';

interface ToggleRowProps {
  label: string;
  hint: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the touch target. Screen readers focus the switch. */
export function ToggleRow({ label, hint, value, onChange }: ToggleRowProps) {
  const { palette } = useTheme();
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}
      className="min-h-14 flex-row items-center gap-3 px-3.5 py-2.5 active:opacity-70"
    >
      <View className="flex-1">
        <AppText className="font-semibold">{label}</AppText>
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        thumbColor={palette.white}
        trackColor={{ false: palette.outline, true: palette.primary }}
        ios_backgroundColor={palette.outline}
      />
    </Pressable>
  );
}
