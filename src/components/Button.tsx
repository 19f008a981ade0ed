import type { Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', tone: 'coal' },
  secondary: { className: 'border border-outline bg-surface', tone: 'ink' },
  danger: { className: 'border border-red/60 bg-surface', tone: 'red' },
  text: { className: '', tone: 'amber' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: string;
  /** Accessible name, when `label` alone is ambiguous. */
  accessibilityLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isLoading,
  isDisabled,
  className = '',
}: ButtonProps) {
  const { tone, className: variantClass } = VARIANTS[variant];
  const disabledClass = isDisabled ? 'opacity-50' : '';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-row px-4 py-2 ${variantClass} ${disabledClass} ${className}`}
    >
      {isLoading ? <Spinner tone={tone} /> : icon && <Icon name={icon} tone={tone} />}
      <AppText variant="control" tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<
  ButtonProps,
  'label' | 'onPress' | 'isLoading' | 'isDisabled' | 'className'
> {
  icon: string;
  tone?: Tone;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'ink',
  isLoading,
  isDisabled,
  className = '',
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-full ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isLoading ? <Spinner tone={tone} /> : <Icon name={icon} tone={tone} size={18} />}
    </Touchable>
  );
}
