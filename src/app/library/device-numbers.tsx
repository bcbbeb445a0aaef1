export { DeviceNumbersScreen as default } from '@/features/device-numbers/device-numbers-screen';
