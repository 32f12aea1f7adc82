export { DefaultDetailsScreen as default } from '@/screens/settings/default-details-screen';
