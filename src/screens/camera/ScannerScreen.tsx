import type { BarcodeSettings } from 'expo-camera';
import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { tidyAssetCode } from '../../../domain/asset';
import { LIMITS } from '../../../domain/limits';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { StackProps } from '../../navigation/types';
import { useOpenRefuel } from '../../navigation/useOpenRefuel';
import { showError } from '../../store/prompts';
import { CameraPreview } from './CameraPreview';

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['qr', 'datamatrix', 'code128', 'code39', 'code93', 'ean13'],
};

export function ScannerScreen({ navigation }: StackProps<'Scanner'>) {
  const { t } = useTranslation();
  const { repo } = useWorkspace();
  const openRefuel = useOpenRefuel('replace');

  async function handleScan(scannedText: string) {
    const code = tidyAssetCode(scannedText).slice(0, LIMITS.nameLength);
    const asset = await repo.assets.findByCode(code);
    // The camera reports the same barcode on every frame until the screen closes.
    if (!code || !navigation.isFocused()) return;
    void selectionAsync();
    if (asset && !asset.archived) openRefuel(asset);
    else navigation.popTo('AssetPicker', { unmatchedScan: code });
  }

  return (
    <Screen title={t('scanner.title')}>
      <CameraPreview
        feature="scanner"
        barcodeScannerSettings={BARCODE_SETTINGS}
        onBarcodeScanned={({ data }) => handleScan(data).catch(showError)}
        fallbackAction={
          <Button
            icon="keyboard"
            label={t('scanner.typeInstead')}
            onPress={navigation.goBack}
            className="w-full"
          />
        }
      >
        <View className="flex-1 items-center justify-center gap-6 p-4">
          <View className="h-60 w-60 rounded-sheet border-4 border-primary" />
          <View className="rounded-sheet bg-black/80 px-4 py-2">
            <AppText variant="strong" tone="white" className="text-center">
              {t('scanner.hint')}
            </AppText>
          </View>
        </View>
      </CameraPreview>
    </Screen>
  );
}
