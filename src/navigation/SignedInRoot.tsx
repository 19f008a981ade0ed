import { useQuery } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import type { Session } from '../../domain/account';
import { LoadError } from '../components/EmptyState';
import { ScreenBody } from '../components/Screen';
import type { Device } from '../device';
import { useDevice } from '../hooks/useDevice';
import { WorkspaceContext } from '../hooks/useWorkspace';
import { workspaceFor } from '../services/workspace/current';
import { NavigationRoot } from './AppStack';
import { SignedInNavigator } from './SignedInNavigator';

/** Opens the user's database. A refuel form that was open at process death is reopened above Home. */
async function loadWorkspace(device: Device, session: Session) {
  const workspace = await workspaceFor(device, session);
  const draft = await workspace.repo.draft.read();
  const draftRoutes = draft ? [{ name: 'Refuel', params: { draft } }] : [];
  return { workspace, initialState: { routes: [{ name: 'Tabs' }, ...draftRoutes] } };
}

export function SignedInRoot({ session }: { session: Session }) {
  const device = useDevice();
  const { data, error, refetch } = useQuery({
    queryKey: ['workspace', session.token],
    queryFn: () => loadWorkspace(device, session),
    staleTime: Infinity,
    gcTime: 0,
  });

  if (error) {
    return (
      <ScreenBody onLayout={hideSplashScreen} contentContainerClassName="grow justify-center">
        <LoadError error={error} onRetry={refetch} />
      </ScreenBody>
    );
  }
  if (!data) return null;
  return (
    <WorkspaceContext value={data.workspace}>
      <NavigationRoot initialState={data.initialState}>
        <SignedInNavigator />
      </NavigationRoot>
    </WorkspaceContext>
  );
}
