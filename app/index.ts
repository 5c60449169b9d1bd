import { registerRootComponent } from 'expo';

import { createDeviceServices } from './src/platform/deviceServices';
import { createApp } from './src/shell/createApp';

registerRootComponent(createApp(createDeviceServices()));
