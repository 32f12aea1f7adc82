import 'expo-router/entry';
// Android wakes a closed app without its routes, so the wake-ups are registered from here.
import '@/platform/launch';
