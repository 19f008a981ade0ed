import type { PropsWithChildren } from 'react';

import { ScreenErrorBoundary } from './ScreenErrorBoundary';

/** Tab scenes are transparent, so that all of them share one backdrop. */
export const TAB_SCREEN_OPTIONS = { headerShown: false, sceneStyle: { backgroundColor: 'transparent' } };

export const renderTabLayout = ({ children }: PropsWithChildren) => (
  <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
);
