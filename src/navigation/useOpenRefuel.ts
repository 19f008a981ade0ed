import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { randomUUID } from 'expo-crypto';

import type { Asset } from '../../domain/asset';
import { createNewDraft } from '../services/refuels/drafts';
import type { StackParamList } from './types';

/** Returns a function that opens an empty refuel form. The entry id is generated here, which makes Save idempotent. */
export function useOpenRefuel(method: 'navigate' | 'replace' = 'navigate') {
  const navigation = useNavigation<StackNavigationProp<StackParamList>>();
  return (asset: Pick<Asset, 'id' | 'meterUnit'>) => {
    if (!navigation.isFocused()) return;
    const params = { draft: createNewDraft(randomUUID(), asset) };
    if (method === 'replace') navigation.replace('Refuel', params);
    else navigation.navigate('Refuel', params);
  };
}
