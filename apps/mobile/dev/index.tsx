import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { Root } from '@/Root';
import { createDeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/services';

import { getDevApiUrl } from './devApiUrl';
import { browserServices } from './standIns/browserServices';
import { polyfillTextInputState } from './standIns/polyfillTextInputState';

if (Platform.OS === 'web') polyfillTextInputState();

const services: Services = {
  ...createDeviceServices(getDevApiUrl()),
  ...(Platform.OS === 'web' && browserServices),
};

registerRootComponent(() => <Root services={services} />);
