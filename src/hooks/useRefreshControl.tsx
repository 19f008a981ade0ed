import { useMutation } from '@tanstack/react-query';
import { RefreshControl } from 'react-native';

import { showError } from '../store/prompts';
import { useTheme } from '../theme/useTheme';
import { useWorkspace } from './useWorkspace';

/** Returns a pull-to-refresh control that calls `onRefresh`, or runs a sync by default. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>) {
  const { palette } = useTheme();
  const { syncNow } = useWorkspace();
  const { mutate, isPending } = useMutation({
    mutationFn: () => (onRefresh ?? syncNow)(),
    onError: showError,
  });
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={mutate}
      tintColor={palette.amber}
      colors={[palette.amber]}
      progressBackgroundColor={palette.surface}
    />
  );
}
