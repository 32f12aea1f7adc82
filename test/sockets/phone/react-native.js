// All that the JavaScript of react-native-tcp-socket and react-native-quick-base64 asks of React Native.
const { tcpSockets, events, base64 } = globalThis.device;

exports.NativeModules = { TcpSockets: tcpSockets };
exports.TurboModuleRegistry = { getEnforcing: () => base64 };
exports.NativeEventEmitter = class {
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  }
};
