import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { DevSettings, Platform } from 'react-native';

import { Root } from '@/Root';
import { createDeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/services';

import { getDevApiUrl } from './devApiUrl';
import { FakeBilling } from './fakeBilling';
import { FakeBillingHost } from './FakeBillingHost';
import { browserServices } from './standIns/browserServices';
import { emulateFontScale } from './standIns/emulateFontScale';
import { polyfillTextInputState } from './standIns/polyfillTextInputState';
import { FONT_SCALE_KEY } from './storageKeys';

if (Platform.OS === 'web') {
  polyfillTextInputState();
  const fontScale = localStorage.getItem(FONT_SCALE_KEY);
  if (fontScale) emulateFontScale(Number(fontScale));
}

const billing = new FakeBilling();
globalThis.fakeBilling = billing;
if (Platform.OS !== 'web') DevSettings.addMenuItem('Fake store', () => billing.setPanelOpen(true));

const services: Services = {
  ...createDeviceServices(getDevApiUrl()),
  ...(Platform.OS === 'web' && browserServices),
  billing,
};

registerRootComponent(() => (
  <FakeBillingHost billing={billing}>
    <Root services={services} />
  </FakeBillingHost>
));
