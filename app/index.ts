import './src/platform/storageWarmup';
import './src/platform/zodConfig';

import { createHttpAuthClient, createHttpSyncTransport } from '@tracker/api';
import { registerRootComponent } from 'expo';

import { watchForAppUpdate } from './src/platform/appUpdate';
import { DEFAULT_API_URL } from './src/platform/defaultApiUrl';
import { createDeviceServices } from './src/platform/deviceServices';
import { sessionStore } from './src/platform/sessionStore';
import { createApp } from './src/shell/createApp';

const baseUrl = process.env.EXPO_PUBLIC_API_URL || DEFAULT_API_URL;

const account = baseUrl
  ? {
      authClient: createHttpAuthClient({ baseUrl }),
      transport: createHttpSyncTransport({ baseUrl }),
      sessionStore,
    }
  : null;

registerRootComponent(
  createApp({ ...createDeviceServices(), account, appUpdate: watchForAppUpdate() }),
);
