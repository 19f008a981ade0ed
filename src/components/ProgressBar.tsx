import { View } from 'react-native';

const FILL_CLASSES = {
  amber: 'bg-primary',
  blue: 'bg-blue',
  green: 'bg-green',
  red: 'bg-red',
  muted: 'bg-outline',
};

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color: keyof typeof FILL_CLASSES;
}

export function ProgressBar({ label, fraction, color }: ProgressBarProps) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-line"
    >
      <View className={`h-2 rounded-full ${FILL_CLASSES[color]}`} style={{ width: `${percent}%` }} />
    </View>
  );
}
