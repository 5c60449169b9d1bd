import type { DeviceServices } from '../services';
import { createId } from './createId';
import { createStorage } from './storage';

export function createDeviceServices(): DeviceServices {
  return { storage: createStorage(), clock: { now: () => Date.now() }, createId };
}
