const REANIMATED = /^react-native-(reanimated|worklets)$/;
const ZOD = /[\\/]node_modules[\\/]zod[\\/]/;

/** Metro keeps all that is imported, and every launch would read and run it. */
function withoutUnusedCode(config) {
  const next = config.resolver.resolveRequest;
  config.resolver.resolveRequest = (context, name, platform) => {
    // Gesture Handler tries for these and does without them.
    if (platform === 'web' && REANIMATED.test(name)) throw new Error(`The browser app is built without ${name}`);
    // Zod's messages in some sixty languages. The app has its own.
    if (name.startsWith('../locales/index.') && ZOD.test(context.originModulePath)) return { type: 'empty' };
    return next(context, name, platform);
  };
  return config;
}

module.exports = { withoutUnusedCode };
