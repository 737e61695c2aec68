import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createNativeServices } from '@/lib/native/createNativeServices';

const services = createNativeServices();

registerRootComponent(() => <App services={services} />);
