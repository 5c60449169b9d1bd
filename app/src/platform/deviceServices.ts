import { randomUUID } from 'expo-crypto';

import type { DeviceServices } from '../services';
import { createStorage } from './storage';

export function createDeviceServices(): DeviceServices {
  return { storage: createStorage(), clock: { now: () => Date.now() }, createId: randomUUID };
}
