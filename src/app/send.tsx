export { SendSeveralScreen as default } from '@/screens/send/send-several-screen';
