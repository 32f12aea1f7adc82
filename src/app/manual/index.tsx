export { ContentsScreen as default } from '@/screens/manual/contents-screen';
