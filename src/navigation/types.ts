import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { Credentials } from '../../domain/account';
import type { AttachedFile } from '../db/attachments/files';
import type { RefuelDraft } from '../db/entries/draft';
import type { EntryFilter } from '../db/entries/queries';

export type TabParamList = {
  Home: undefined;
  Entries: { filter: EntryFilter } | undefined;
  Alerts: NavigatorScreenParams<AlertTabParamList> | undefined;
  Assets: undefined;
};

export type AlertTabParamList = { Mine: undefined; All: undefined };

/** `seenVersion` is the alert version that was on screen when the user chose the action. */
type AlertActionParams = { id: string; seenVersion: number };

export type StackParamList = {
  SignIn: undefined;
  VerifyCode: { contact: string };
  Onboarding: Credentials;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AssetPicker: { unmatchedScan?: string } | undefined;
  Scanner: undefined;
  Refuel: { draft: RefuelDraft };
  Camera: { kind: AttachedFile['kind'] };
  Viewer: { file: AttachedFile; canRemove: boolean };
  EntryDetail: { id: string };
  Conflict: { id: string };
  AlertDetail: { id: string };
  AssignAlert: AlertActionParams;
  AlertStatus: AlertActionParams & { status: 'in_progress' | 'resolved' };
  RaiseAlert: { assetId: string } | undefined;
  AssetDetail: { id: string };
  NewAsset: { code?: string; opensRefuel?: boolean } | undefined;
  EditAsset: { id: string };
  Labels: { assetId: string } | undefined;
  Settings: undefined;
  Rename: { target: 'profile' | 'organisation'; currentName: string };
  People: undefined;
  Person: { id: string };
  Trackers: undefined;
};

export type StackProps<Name extends keyof StackParamList> = StackScreenProps<StackParamList, Name>;

export type TabProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation()
    interface RootParamList extends StackParamList {}
  }
}
