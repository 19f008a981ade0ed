import { AppText, type AppTextProps } from './AppText';

export function Wordmark({ variant }: Pick<AppTextProps, 'variant'>) {
  return (
    <AppText variant={variant}>
      Brim
      <AppText variant={variant} tone="amber">
        log
      </AppText>
    </AppText>
  );
}
