export { LiveDataScreen as default } from '@/components/liveData/LiveDataScreen';
