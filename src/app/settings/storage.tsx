export { StorageScreen as default } from '@/screens/settings/storage/storage-screen';
