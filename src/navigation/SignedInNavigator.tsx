import { useIsSupervisor } from '../hooks/usePeople';
import { AlertDetailScreen } from '../screens/alerts/AlertDetailScreen';
import { AlertStatusScreen } from '../screens/alerts/AlertStatusScreen';
import { AssignAlertScreen } from '../screens/alerts/AssignAlertScreen';
import { RaiseAlertScreen } from '../screens/alerts/RaiseAlertScreen';
import { AssetDetailScreen } from '../screens/assets/AssetDetailScreen';
import { EditAssetScreen } from '../screens/assets/EditAssetScreen';
import { LabelsScreen } from '../screens/assets/LabelsScreen';
import { NewAssetScreen } from '../screens/assets/NewAssetScreen';
import { CameraScreen } from '../screens/camera/CameraScreen';
import { ScannerScreen } from '../screens/camera/ScannerScreen';
import { ConflictScreen } from '../screens/entries/ConflictScreen';
import { EntryDetailScreen } from '../screens/entries/EntryDetailScreen';
import { PeopleScreen } from '../screens/people/PeopleScreen';
import { PersonScreen } from '../screens/people/PersonScreen';
import { AssetPickerScreen } from '../screens/refuel/AssetPickerScreen';
import { RefuelScreen } from '../screens/refuel/RefuelScreen';
import { RenameScreen } from '../screens/settings/RenameScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TrackersScreen } from '../screens/settings/TrackersScreen';
import { ViewerScreen } from '../screens/viewer/ViewerScreen';
import { AppStack, Stack } from './AppStack';
import { TabNavigator } from './TabNavigator';

export function SignedInNavigator() {
  const isSupervisor = useIsSupervisor();
  return (
    <AppStack>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="AssetPicker" component={AssetPickerScreen} />
      <Stack.Screen name="Scanner" component={ScannerScreen} />
      <Stack.Screen name="Refuel" component={RefuelScreen} />
      <Stack.Screen name="Camera" component={CameraScreen} />
      <Stack.Screen name="Viewer" component={ViewerScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="EntryDetail" component={EntryDetailScreen} />
      <Stack.Screen name="Conflict" component={ConflictScreen} />
      <Stack.Screen name="AlertDetail" component={AlertDetailScreen} />
      <Stack.Screen name="AlertStatus" component={AlertStatusScreen} />
      <Stack.Screen name="AssetDetail" component={AssetDetailScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Rename" component={RenameScreen} />
      {isSupervisor && (
        <Stack.Group>
          <Stack.Screen name="AssignAlert" component={AssignAlertScreen} />
          <Stack.Screen name="RaiseAlert" component={RaiseAlertScreen} />
          <Stack.Screen name="NewAsset" component={NewAssetScreen} />
          <Stack.Screen name="EditAsset" component={EditAssetScreen} />
          <Stack.Screen name="Labels" component={LabelsScreen} />
          <Stack.Screen name="People" component={PeopleScreen} />
          <Stack.Screen name="Person" component={PersonScreen} />
          <Stack.Screen name="Trackers" component={TrackersScreen} />
        </Stack.Group>
      )}
    </AppStack>
  );
}
