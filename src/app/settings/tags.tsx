export { TagsScreen as default } from '@/screens/settings/tags/tags-screen';
