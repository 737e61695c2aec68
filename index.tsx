import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createNativeServices } from '@/lib/native/createNativeServices';
import { createAppStores } from '@/lib/stores/appStores';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const supportAddress = process.env.EXPO_PUBLIC_SUPPORT_ADDRESS ?? '';
if (apiUrl === '' || supportAddress === '') {
  console.warn('Sign-in and support require EXPO_PUBLIC_API_URL and EXPO_PUBLIC_SUPPORT_ADDRESS');
}

const services = createNativeServices({ apiUrl, supportAddress });
const stores = createAppStores(services);

registerRootComponent(() => <App services={services} stores={stores} />);
