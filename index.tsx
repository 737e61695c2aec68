import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createNativeServices } from '@/lib/native/createNativeServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const supportAddress = process.env.EXPO_PUBLIC_SUPPORT_ADDRESS ?? '';
if (apiUrl === '' || supportAddress === '') {
  console.warn('Sign-in and support require EXPO_PUBLIC_API_URL and EXPO_PUBLIC_SUPPORT_ADDRESS');
}

const services = createNativeServices({ apiUrl, supportAddress });

registerRootComponent(() => <App services={services} />);
