import { Pressable, type PressableProps } from 'react-native';

/** Base of every control: a role, a 48 dp minimum target and pressed feedback. */
export function Touchable({ className = '', ...pressableProps }: PressableProps) {
  return (
    <Pressable
      role="button"
      className={`min-h-12 min-w-12 active:opacity-70 ${className}`}
      {...pressableProps}
    />
  );
}
