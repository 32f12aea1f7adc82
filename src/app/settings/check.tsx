export { DeviceCheckScreen as default } from '@/screens/device-check/device-check-screen';
