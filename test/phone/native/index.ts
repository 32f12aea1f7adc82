import type { AppProcess } from '../device/app-process';
import { installAudio } from './audio';
import { installBackground } from './background';
import { installCrypto } from './crypto';
import { installDelivery } from './delivery';
import { installExpo } from './expo';
import { installFabric } from './fabric';
import { installFileSystem } from './file-system';
import { installGestures } from './gestures';
import { installFetch } from './http';
import { installNotifications } from './notifications';
import { installReactNative } from './react-native';
import { installServices } from './services';
import { installSignIn } from './sign-in';
import { installSqlite } from './sqlite';

const INSTALLERS = [
  installReactNative,
  installFabric,
  installExpo,
  installGestures,
  installServices,
  installFileSystem,
  installFetch,
  installSqlite,
  installAudio,
  installCrypto,
  installDelivery,
  installSignIn,
  installBackground,
  installNotifications,
];

/** All that is native code on a phone. A function that is missing here is one that the app is not known to call. */
export function installNativeModules(app: AppProcess) {
  for (const install of INSTALLERS) install(app);
}
