import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { globSync } from 'tinyglobby';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const root = resolve(__dirname, '../..');
const scratch = mkdtempSync(join(tmpdir(), 'dictation-phone-'));
afterAll(() => rmSync(scratch, { recursive: true }));

const PLATFORMS = ['ios', 'android'];
const HERMES_MAGIC = 'c61fbc03c103191f';
const env = { ...process.env, NODE_ENV: 'production', CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

async function run(cwd, program, ...args) {
  const options = { cwd, env, maxBuffer: 2 ** 26 };
  return (await promisify(execFile)(join(root, 'node_modules/.bin', program), args, options)).stdout;
}

const generated = (pattern, encoding = 'utf8') =>
  readFileSync(globSync(pattern, { cwd: scratch, absolute: true })[0], encoding);

describe('the generated native projects', () => {
  beforeAll(async () => {
    for (const name of ['app.config.ts', 'package.json', 'assets'].filter((name) => existsSync(join(root, name)))) {
      cpSync(join(root, name), join(scratch, name), { recursive: true });
    }
    symlinkSync(join(root, 'node_modules'), join(scratch, 'node_modules'));
    await run(scratch, 'expo', 'prebuild', '--no-install');
  });

  test('Android records in the background, asks for no more than it needs and backs nothing up', () => {
    const manifest = generated('android/app/src/main/AndroidManifest.xml');
    expect([...manifest.matchAll(/android\.permission\.(\w+)"\/>/g)].map(([, name]) => name).sort()).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
    expect(manifest).toContain('android:foregroundServiceType="microphone|mediaPlayback"');
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:scheme="dictation"');
  });

  test('iOS records in the background and explains each permission in both languages', () => {
    const info = generated('ios/*/Info.plist');
    expect(info).toMatch(/UIBackgroundModes<\/key>\s*<array>\s*<string>audio/);
    const keys = info.match(/NS\w+UsageDescription/g);
    expect(keys).toContain('NSMicrophoneUsageDescription');
    for (const language of ['en', 'de']) {
      for (const key of keys) expect(generated(`ios/**/${language}.lproj/InfoPlist.strings`)).toContain(key);
    }
  });

  test('iOS has its iCloud container and its privacy manifest', () => {
    expect(generated('ios/*/*.entitlements')).toMatch(
      /ubiquity-container-identifiers<\/key>\s*<array>\s*<string>iCloud\./,
    );
    expect(generated('ios/*/PrivacyInfo.xcprivacy')).toContain('NSPrivacyAccessedAPICategoryDiskSpace');
  });
});

test('each native module is installed once, with the peers that it needs', () => {
  const { packages } = JSON.parse(readFileSync(join(root, 'package-lock.json'), 'utf8'));
  const isNative = (path) => globSync(['*.podspec', 'expo-module.config.json'], { cwd: join(root, path) }).length > 0;
  const native = Object.keys(packages).filter((path) => /expo|react-native/.test(path) && isNative(path));
  const names = native.map((path) => path.split('node_modules/').pop());
  expect(names).toContain('react-native-audio-api');
  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);

  const missingPeers = native.flatMap((path) => {
    const { peerDependencies = {}, peerDependenciesMeta = {} } = packages[path];
    const needed = Object.keys(peerDependencies).filter((peer) => !peerDependenciesMeta[peer]?.optional);
    return needed.filter((peer) => !packages[`node_modules/${peer}`]);
  });
  expect(missingPeers).toEqual([]);
});

describe.each(PLATFORMS)('the bundle for %s', (platform) => {
  test('is Hermes bytecode with the phone adapters and no others', { timeout: 600_000 }, async () => {
    await run(root, 'expo', 'export', '-p', platform, '--source-maps', '--output-dir', `.cache/phone/${platform}`);
    const bundle = join(root, `.cache/phone/${platform}/_expo/static/js/${platform}/*.hbc`);
    expect(generated(bundle, 'hex').slice(0, 16)).toBe(HERMES_MAGIC);
    const { sources } = JSON.parse(generated(`${bundle}.map`));
    expect(sources).toContainEqual(expect.stringContaining('src/platform/phone/microphone.ts'));
    expect(sources.filter((path) => /src\/platform\/(web|node)\/|\.web\.tsx?$/.test(path))).toEqual([]);
  });
});
