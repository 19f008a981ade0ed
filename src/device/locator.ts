import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import type { Position } from '../../domain/fields';
import type { Permission } from './permission';

export interface Locator {
  ask(): Promise<Permission>;
  /** May never settle, for instance under a canopy. */
  fix(): Promise<Position>;
}

export const locator: Locator = {
  ask: requestForegroundPermissionsAsync,
  async fix() {
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
