import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { resolve } from 'node:path';
import { Platform } from 'react-native';

// Each preset generates its own platform's project, as a release build would, and reads it.
const project = resolve(`.build/prebuild-${Platform.OS}`);
const read = (path) => readFileSync(`${project}/${Platform.OS}/${path}`, 'utf8');
const has = (path) => existsSync(`${project}/${Platform.OS}/${path}`);
const identifier = 'app.everydaytools.everyday';

beforeAll(() => {
  rmSync(project, { recursive: true, force: true });
  mkdirSync(project, { recursive: true });
  for (const entry of [
    'package.json',
    'tsconfig.json',
    'app.config.ts',
    'assets',
    'constants',
    'plugins',
  ]) {
    cpSync(entry, `${project}/${entry}`, { recursive: true });
  }
  symlinkSync(resolve('node_modules'), `${project}/node_modules`, 'junction');
  execFileSync(
    process.execPath,
    [resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install', '--platform', Platform.OS],
    {
      cwd: project,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
      stdio: 'pipe',
    },
  );
}, 300_000);
afterAll(() => rmSync(project, { recursive: true, force: true }));

if (Platform.OS === 'android') {
  const manifest = () => read('app/src/main/AndroidManifest.xml');

  test('Android asks only for the permissions in use, exact alarms among them', () => {
    const asked = manifest()
      .match(/<uses-permission [^>]*>/g)
      .filter((tag) => !tag.includes('tools:node="remove"'));
    expect(asked.map((tag) => /permission\.(\w+)/.exec(tag)[1]).sort()).toEqual([
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(asked.find((tag) => tag.includes('SCHEDULE_EXACT_ALARM'))).toContain(
      'maxSdkVersion="32"',
    );
    expect(manifest()).not.toMatch(/<service/);
  });

  test('Android has no cloud backup and no over-the-air updates', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).toContain('"expo.modules.updates.ENABLED" android:value="false"');
    expect(has('app/google-services.json')).toBe(false);
  });

  test('Android has its identifier, icons, both splashes and the alarm sound', () => {
    expect(read('app/build.gradle')).toContain(`applicationId '${identifier}'`);
    expect(read('app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toMatch(
      /foreground[^]*monochrome/,
    );
    const resources = [
      'raw/timer_alarm.wav',
      'drawable-xxhdpi/notification_icon.png',
      'drawable-xxhdpi/splashscreen_logo.png',
      'drawable-night-xxhdpi/splashscreen_logo.png',
    ];
    expect(resources.filter((path) => !has(`app/src/main/res/${path}`))).toEqual([]);
  });
} else {
  const keys = (path) => [...read(path).matchAll(/<key>(.*?)<\/key>/g)].map(([, key]) => key);

  test('iOS asks only to add to Photos, with no push entitlement or background mode', () => {
    expect(
      keys('Everyday/Info.plist').filter((key) => /UsageDescription|UIBackgroundModes/.test(key)),
    ).toEqual(['NSPhotoLibraryAddUsageDescription']);
    expect(keys('Everyday/Everyday.entitlements')).toEqual([
      'com.apple.developer.usernotifications.time-sensitive',
    ]);
  });

  test('iOS has no over-the-air updates', () => {
    expect(read('Everyday/Supporting/Expo.plist')).toMatch(
      /<key>EXUpdatesEnabled<\/key>\s*<false\/>/,
    );
  });

  test('iOS has its identifier, icon, both splashes and the alarm sound', () => {
    const xcodeProject = read('Everyday.xcodeproj/project.pbxproj');
    expect(xcodeProject).toMatch(new RegExp(`PRODUCT_BUNDLE_IDENTIFIER = "?${identifier}`));
    expect(xcodeProject).toContain('timer_alarm.wav in Resources');
    const images = (set) => readdirSync(`${project}/ios/Everyday/Images.xcassets/${set}`);
    expect(images('AppIcon.appiconset')).toContain('App-Icon-1024x1024@1x.png');
    expect(images('SplashScreenLogo.imageset')).toEqual(
      expect.arrayContaining(['image.png', 'dark_image.png']),
    );
  });
}
