import { Platform } from 'react-native';
import type { DeliveryPorts } from '@/core/ports/delivery';
import { cloudApps } from '../shared/cloud-apps';
import { socketFileServers } from '../sockets/file-servers';
import { http } from './http';
import { iCloud } from './icloud';
import { mail } from './mail';
import { network } from './network';
import { secrets } from './secrets';
import { signIn } from './sign-in';

export function createDeliveryPorts(): DeliveryPorts {
  return {
    http,
    signIn,
    cloudApps,
    fileServers: socketFileServers,
    iCloud: Platform.OS === 'ios' ? iCloud : null,
    mail,
    network,
    secrets,
  };
}
