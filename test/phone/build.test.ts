import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { globSync } from 'tinyglobby';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { bundlePath, PLATFORMS, root, runExpo } from './device/bundle';

const scratch = mkdtempSync(join(tmpdir(), 'dictation-phone-'));
afterAll(() => rmSync(scratch, { recursive: true }));

const HERMES_MAGIC = 'c61fbc03c103191f';

const generated = (pattern, encoding = 'utf8') =>
  readFileSync(globSync(pattern, { cwd: scratch, absolute: true })[0], encoding);

const listIn = (plist, key) =>
  plist
    .split(`<key>${key}</key>`)[1]
    .split('</array>')[0]
    .match(/(?<=<string>)[^<]+/g);

describe('the generated native projects', () => {
  beforeAll(async () => {
    for (const name of ['app.config.ts', 'package.json', 'assets'].filter((name) => existsSync(join(root, name)))) {
      cpSync(join(root, name), join(scratch, name), { recursive: true });
    }
    symlinkSync(join(root, 'node_modules'), join(scratch, 'node_modules'));
    await runExpo(scratch, 'prebuild', '--no-install');
  });

  test('Android records in the background, asks for no more than it needs and backs nothing up', () => {
    const manifest = generated('android/app/src/main/AndroidManifest.xml');
    expect([...manifest.matchAll(/android\.permission\.(\w+)"\/>/g)].map(([, name]) => name).sort()).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_DATA_SYNC',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
    expect(manifest).toContain('android:foregroundServiceType="microphone|mediaPlayback"');
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:scheme="dictation"');
  });

  test('the libraries add no permission to Android’s but those that they cannot do without', () => {
    const namesIn = (manifest) => manifest.match(/(?<=<uses-permission android:name=")[\w.]+/g) ?? [];
    const decided = namesIn(generated('android/app/src/main/AndroidManifest.xml'));
    const manifests = globSync('{,@*/}*/android/src/main/AndroidManifest.xml', { cwd: join(root, 'node_modules') });
    const asked = manifests.flatMap((path) => namesIn(readFileSync(join(root, 'node_modules', path), 'utf8')));
    expect([...new Set(asked)].filter((name) => !decided.includes(name)).sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      // expo-screen-capture registers for screenshots as it loads.
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ]);
  });

  test('the libraries that need settings of the app’s build get them', () => {
    expect(generated('android/gradle.properties')).toContain('pickFirsts=**/libworklets.so');
    expect(generated('ios/Podfile')).toContain("['IPHONEOS_DEPLOYMENT_TARGET'] = '16.4'");
  });

  test('Android has a service for uploads, an icon for notifications and a shortcut in both languages', () => {
    const manifest = generated('android/app/src/main/AndroidManifest.xml');
    const resource = (path) => generated(`android/app/src/main/res/${path}`);
    expect(manifest).toMatch(/RNBackgroundActionsTask" android:foregroundServiceType="dataSync"/);
    expect(manifest).toContain('c2dm.permission.RECEIVE" tools:node="remove"');
    expect(resource('drawable-*/notification_icon.png')).toContain('PNG');
    expect(manifest).toMatch(/<activity[^>]*MainActivity(?:(?!<\/activity>)[^])*@xml\/shortcuts/);
    expect(resource('xml/shortcuts.xml')).toContain('android:data="dictation://new"');
    expect(resource('values/strings.xml')).toMatch(/name="new_dictation">New dictation/);
    expect(resource('values-b+de/strings.xml')).toMatch(/name="new_dictation">"?Neues Diktat/);
  });

  test('iOS records and fetches in the background, and explains each permission in both languages', () => {
    const info = generated('ios/*/Info.plist');
    expect(listIn(info, 'UIBackgroundModes')).toEqual(['audio', 'fetch']);
    expect(listIn(info, 'BGTaskSchedulerPermittedIdentifiers')).toEqual(['com.transistorsoft.fetch']);
    expect(listIn(info, 'CFBundleURLSchemes')).toContain('dictation');
    const keys = info.match(/NS\w+UsageDescription/g);
    expect(keys).toContain('NSMicrophoneUsageDescription');
    for (const language of ['en', 'de']) {
      for (const key of keys) expect(generated(`ios/**/${language}.lproj/InfoPlist.strings`)).toContain(key);
    }
  });

  test('iOS has its iCloud container and its privacy manifest, and no entitlement for push', () => {
    expect(generated('ios/*/*.entitlements')).not.toContain('aps-environment');
    expect(generated('ios/*/Info.plist')).toMatch(/NSUbiquitousContainerIsDocumentScopePublic<\/key>\s*<true/);
    expect(generated('ios/*/Info.plist')).toMatch(/NSUbiquitousContainerName<\/key>\s*<string>Voice Dictation/);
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

describe.each(PLATFORMS)('the bundle for %s', (os) => {
  test('has the phone adapters and no others', () => {
    const { sections } = JSON.parse(readFileSync(`${bundlePath(os)}.map`, 'utf8'));
    const sources = sections.flatMap(({ map }) => map.sources);
    expect(sources).toContainEqual(expect.stringContaining('src/platform/phone/microphone.ts'));
    expect(sources.filter((path) => /src\/platform\/(web|node)\/|\.web\.tsx?$/.test(path))).toEqual([]);
  });

  test('compiles to Hermes bytecode', () => {
    const compiler = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
    execFileSync(join(root, compiler), [
      '-w',
      '-O0',
      '-emit-binary',
      '-out',
      join(scratch, `${os}.hbc`),
      bundlePath(os),
    ]);
    expect(generated(`${os}.hbc`, 'hex').slice(0, 16)).toBe(HERMES_MAGIC);
  });
});
