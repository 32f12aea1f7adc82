export { ControlsScreen as default } from '@/screens/recorder/controls-settings/controls-screen';
