import { createRequire } from 'node:module';
import { resolve } from 'node:path';

const require = createRequire(import.meta.url);
const here = (file: string) => resolve(import.meta.dirname, file);

/** The parts with native code. All else, tcp-socket's JavaScript and React Native's Buffer included, is the real one. */
const STAND_INS = {
  'react-native': here('react-native.js'),
  'react-native-quick-crypto': here('quick-crypto.js'),
};

/** Expo's own Metro, with the app's own configuration. */
export async function startBundler() {
  const Metro = createRequire(require.resolve('expo/metro-config'))('@expo/metro/metro');
  const config = await Metro.loadConfig({ config: resolve('metro.config.js') });
  const appResolver = config.resolver.resolveRequest;
  const resolveRequest = (context, name: string, platform: string) => {
    if (name in STAND_INS) return { type: 'sourceFile', filePath: STAND_INS[name] };
    // Expo's command adds the paths of tsconfig.json.
    if (name.startsWith('@/')) return context.resolveRequest(context, resolve('src', name.slice(2)), platform);
    const resolver = name === context.customResolverOptions.without ? context.resolveRequest : appResolver;
    return resolver(context, name, platform);
  };
  const server = await Metro.runMetro(
    {
      ...config,
      maxWorkers: 1,
      reporter: { update() {} },
      resolver: { ...config.resolver, resolveRequest },
      serializer: { ...config.serializer, getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
    },
    { watch: false },
  );
  return {
    /** `without` names a module that loses its shim. */
    async bundle(without?: string): Promise<string> {
      const { code } = await server.build({
        ...server.constructor.DEFAULT_BUNDLE_OPTIONS,
        entryFile: here('entry.ts'),
        platform: 'android',
        dev: false,
        minify: false,
        customResolverOptions: { without },
        customTransformOptions: { engine: 'hermes' },
        unstable_transformProfile: 'hermes-stable',
      });
      return code;
    },
    stop: () => server.end(),
  };
}
