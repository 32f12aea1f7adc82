export { LicencesScreen as default } from '@/screens/licences/licences-screen';
