import { launchEngine } from '@/platform/launch';
import { AppRoot } from '@/screens/root/app-root';

export { CrashScreen as ErrorBoundary } from '@/screens/root/failure';

export default function RootLayout() {
  return <AppRoot launch={launchEngine} />;
}
