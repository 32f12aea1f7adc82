export { LockSettingsScreen as default } from '@/screens/lock/lock-settings';
