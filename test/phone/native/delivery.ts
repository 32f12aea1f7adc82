import type { EventEmitter } from 'node:events';
import { cpSync, existsSync, readFileSync, rmSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createTcpSockets } from '../../sockets/phone/tcp-sockets';
import type { AppProcess } from '../device/app-process';
import { defineExpoModule } from './expo';
import { EMITTER } from './react-native';

/** The network, sockets, the keychain, mail and iCloud Drive. */
export function installDelivery(app: AppProcess) {
  const { phone, turboModules } = app;

  const networkState = () => ({ isConnected: phone.online, type: phone.online ? 'WIFI' : 'NONE' });
  const emitNetwork = defineExpoModule(app, 'ExpoNetwork', app.promised({ getNetworkStateAsync: networkState }));
  phone.follow(app, 'network', () => app.suspended || emitNetwork('onNetworkStateChanged', networkState()));

  const sockets = createTcpSockets(app as unknown as EventEmitter, (error) => phone.faults.push(error));
  turboModules.TcpSockets = {
    ...EMITTER,
    ...sockets,
    connect(id, host, port) {
      if (!phone.online || host !== '127.0.0.1') return app.emit('error', { id, error: 'Network is unreachable' });
      sockets.connect(id, host, port);
      app.onKill(() => setImmediate(sockets.destroy, id));
    },
  };

  turboModules.RNKeychainManager = app.promised({
    setGenericPasswordForOptions({ service, accessible }, username, password) {
      if (!username || !password) throw new Error('you passed empty or null username/password');
      phone.keychain.set(service, { service, username, password, accessible });
      return { service, storage: 'keychain' };
    },
    getGenericPasswordForOptions({ service }) {
      const item = phone.keychain.get(service);
      const locked = phone.os === 'ios' && !phone.inFront && !/AfterFirstUnlock/.test(item?.accessible);
      if (item && locked) throw new Error('User interaction is not allowed.');
      return item ?? false;
    },
    resetGenericPasswordForOptions: ({ service }) => phone.keychain.delete(service) || true,
  });

  defineExpoModule(
    app,
    'ExpoMailComposer',
    app.promised({
      isAvailableAsync: () => phone.hasMailAccount,
      composeAsync(mail) {
        const paths = mail.attachments.map((uri) => fileURLToPath(uri));
        const bytes = paths.map((path) => readFileSync(path));
        phone.mails.push({ ...mail, attachments: paths.map((path) => basename(path)), bytes });
        return { status: 'sent' };
      },
    }),
  );
  if (phone.os === 'ios') {
    const pathOf = (path: string) => join(phone.iCloud, path);
    turboModules.CloudStorageCloudKit = {
      onCloudAvailabilityChanged: () => ({ remove() {} }),
      ...app.promised({
        isCloudAvailable: () => true,
        fileExists: (path) => existsSync(pathOf(path)),
        statFile: (path) => ({ size: statSync(pathOf(path)).size, isFile: true, birthtimeMs: 0, mtimeMs: 0 }),
        deleteFile: (path) => rmSync(pathOf(path)),
        uploadFile: (path, from, _type, _scope, force) => cpSync(from, pathOf(path), { force, errorOnExist: true }),
      }),
    };
  }
}
