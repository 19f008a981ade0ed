import { Text, type TextProps, type TextStyle } from 'react-native';

import { TEXT, type Tone } from '../theme/tones';

const VARIANT_CLASSES = {
  tab: 'text-11 font-semibold',
  overline: 'text-12 font-bold uppercase tracking-wider',
  caption: 'text-12',
  badge: 'text-12 font-bold',
  secondary: 'text-13',
  label: 'text-13 font-semibold',
  body: 'text-15',
  strong: 'text-15 font-bold',
  heading: 'text-15 font-extrabold',
  input: 'text-16',
  control: 'text-16 font-bold',
  title: 'text-18 font-extrabold',
  figure: 'text-22 font-extrabold',
  display: 'text-28 font-extrabold',
  hero: 'text-38 font-extrabold',
};

const TABULAR_DIGITS: TextStyle = { fontVariant: ['tabular-nums'] };

export interface AppTextProps extends Omit<TextProps, 'style'> {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: Tone;
}

export function AppText({ variant = 'body', tone = 'ink', className = '', ...textProps }: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={2}
      className={`${VARIANT_CLASSES[variant]} ${TEXT[tone]} ${className}`}
      style={TABULAR_DIGITS}
      {...textProps}
    />
  );
}
