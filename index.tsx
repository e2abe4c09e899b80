import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { createDeviceServices } from '@/createDeviceServices';

const services = createDeviceServices();

registerRootComponent(() => <AppRoot services={services} />);
