export { SavedFilesScreen as default } from '@/screens/settings/storage/saved-files-screen';
