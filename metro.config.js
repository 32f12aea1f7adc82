const { execFileSync } = require('node:child_process');
const { getDefaultConfig } = require('expo/metro-config');
const { withSocketShims } = require('./src/platform/phone/shims/resolve');
const { withoutUnusedCode } = require('./tools/build/trim-bundle');

execFileSync(process.execPath, ['--import', 'tsx', 'tools/generate/main.ts'], { cwd: __dirname, stdio: 'inherit' });

const config = getDefaultConfig(__dirname);

// These settings are written into the code, so a cached module must not outlive them.
config.cacheVersion = JSON.stringify(Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')));

module.exports = withoutUnusedCode(withSocketShims(config));
