import { socketFileServers } from '@/platform/sockets/file-servers';

globalThis.device.fileServers = socketFileServers;
