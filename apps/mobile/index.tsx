import { registerRootComponent } from 'expo';

import { parseApiUrl } from '@/api/apiUrl';
import { Root } from '@/Root';
import { createDeviceServices } from '@/services/deviceServices';

const services = createDeviceServices(parseApiUrl(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => <Root services={services} />);
