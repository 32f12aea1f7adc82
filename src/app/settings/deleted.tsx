export { DeletedScreen as default } from '@/screens/settings/deleted/deleted-screen';
