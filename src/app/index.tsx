export { StartScreen as default } from '@/screens/list/start-screen';
