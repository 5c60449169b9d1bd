import { createHttpAuthClient, createHttpSyncTransport } from '@tracker/api';
import { createDeviceServices } from '@tracker/app/src/platform/deviceServices';
import { sessionStore } from '@tracker/app/src/platform/sessionStore';
import { createApp } from '@tracker/app/src/shell/createApp';
import { registerRootComponent } from 'expo';

import { createLocalAuthClient } from './src/localAuth';

// src/main.ts sets both variables.
const baseUrl = String(process.env.EXPO_PUBLIC_API_URL);
const hasDatabase = process.env.EXPO_PUBLIC_BACKEND === 'postgres';

const deviceServices = createDeviceServices();
const account = {
  authClient: hasDatabase
    ? createHttpAuthClient({ baseUrl })
    : createLocalAuthClient(deviceServices.createId),
  transport: createHttpSyncTransport({ baseUrl }),
  sessionStore,
};

registerRootComponent(createApp({ ...deviceServices, account }));
