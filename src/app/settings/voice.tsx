export { VoiceScreen as default } from '@/screens/settings/voice/voice-screen';
