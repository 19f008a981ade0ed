import FontAwesome5 from '@expo/vector-icons/FontAwesome5';
import { View } from 'react-native';

import { TINTS, type Tint, type Tone } from '../theme/tones';
import { useTheme } from '../theme/useTheme';

interface IconProps {
  name: string;
  tone?: Tone;
  size?: number;
}

/** Decorative: the enclosing control or the adjacent text provides the accessible name. */
export function Icon({ name, tone = 'muted', size = 16 }: IconProps) {
  const { palette } = useTheme();
  return <FontAwesome5 aria-hidden solid name={name} size={size} color={palette[tone]} />;
}

const DISC_SIZES = {
  small: { className: 'h-9 w-9', iconSize: 15 },
  medium: { className: 'h-12 w-12', iconSize: 20 },
  large: { className: 'h-18 w-18', iconSize: 28 },
};

interface IconDiscProps {
  name: string;
  tint?: Tint;
  size?: keyof typeof DISC_SIZES;
}

export function IconDisc({ name, tint = 'amber', size = 'small' }: IconDiscProps) {
  const { className, iconSize } = DISC_SIZES[size];
  return (
    <View className={`items-center justify-center rounded-full ${className} ${TINTS[tint].background}`}>
      <Icon name={name} tone={TINTS[tint].tone} size={iconSize} />
    </View>
  );
}
