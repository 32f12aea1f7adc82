export { MicrophoneScreen as default } from '@/screens/microphone/microphone-screen';
