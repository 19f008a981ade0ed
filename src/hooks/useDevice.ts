import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';

import type { Device } from '../device';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice() {
  const device = use(DeviceContext);
  invariant(device, 'The entry point has to hand in a device.');
  return device;
}
