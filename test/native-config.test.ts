import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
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

function expo(program, options, env = {}) {
  return execFileSync(process.execPath, [resolve('node_modules/expo/bin', program), ...options], {
    cwd: project,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env },
    stdio: 'pipe',
    encoding: 'utf8',
  });
}

const linked = (command, platform) =>
  JSON.parse(expo('autolinking', [command, '--platform', platform, '--json']));

registerDynamicLanguage({ kotlin, swift });

/** Text that the parser had to skip, and tokens that it had to make up. */
function syntaxFaults(language, source) {
  const faults = (node) =>
    node.kind() === 'ERROR' || (node.text() === '' && !node.isNamed())
      ? [`line ${node.range().start.line + 1}`]
      : node.children().flatMap(faults);
  return faults(parse(language, source).root());
}

beforeAll(() => {
  rmSync(project, { recursive: true, force: true });
  mkdirSync(project, { recursive: true });
  for (const entry of [
    'package.json',
    'tsconfig.json',
    'app.config.ts',
    'assets',
    'constants',
    'modules',
    'plugins',
  ]) {
    cpSync(entry, `${project}/${entry}`, { recursive: true });
  }
  symlinkSync(resolve('node_modules'), `${project}/node_modules`, 'junction');
  expo('cli', ['prebuild', '--no-install', '--platform', Platform.OS]);
}, 300_000);
afterAll(() => rmSync(project, { recursive: true, force: true }));

describe('the local module', () => {
  const [language, path, ...ownCalls] = Platform.select({
    ios: ['swift', 'ios/EverydaySystemModule.swift', 'excludeFromBackup'],
    android: [
      'kotlin',
      'android/src/main/java/expo/modules/everydaysystem/EverydaySystemPackage.kt',
      'mediaVolume',
    ],
  });
  const source = readFileSync(`modules/everyday-system/${path}`, 'utf8');

  test('parses', () => expect(syntaxFaults(language, source)).toEqual([]));

  test.each([
    ['a lost brace', /\}\s*$/, ''],
    ['a lost bracket', 'Name("EverydaySystem")', 'Name("EverydaySystem"'],
    ['a lost quote', '"bootId"', '"bootId'],
  ])('would not parse with %s', (_, right, wrong) => {
    expect(syntaxFaults(language, source.replace(right, wrong))).not.toEqual([]);
  });

  test('defines the names that TypeScript calls', () => {
    const names = [...source.matchAll(/(?:Name|Constant|Function)\("(\w+)"/g)].map(
      ([, name]) => name,
    );
    expect(names.sort()).toEqual([
      'EverydaySystem',
      'bootId',
      'copyPrivately',
      ...ownCalls,
      'msSinceBoot',
      'takeShortcut',
    ]);
    const types = readFileSync('lib/device/system.ts', 'utf8');
    expect(names.filter((name) => !types.includes(name))).toEqual([]);
  });
});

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

  test('Android links the local module with its key handler, and not the Live Activity', () => {
    const { modules } = linked('resolve', 'android');
    const names = modules.map(({ packageName }) => packageName);
    expect(names.filter((name) => ['expo-widgets', '@expo/ui'].includes(name))).toEqual([]);
    expect(modules[names.indexOf('everyday-system')].projects).toMatchObject([
      {
        modules: [{ classifier: 'expo.modules.everydaysystem.EverydaySystemModule' }],
        packages: ['expo.modules.everydaysystem.EverydaySystemPackage'],
      },
    ]);
    expect(linked('react-native-config', 'android').dependencies).toHaveProperty(
      'react-native-notify-kit',
    );
  });

  test('the lock screen library adds only the permissions that the privacy page names', () => {
    const library = readFileSync(
      'node_modules/react-native-notify-kit/android/src/main/AndroidManifest.xml',
      'utf8',
    );
    const added = [...library.matchAll(/android\.permission\.(\w+)"/g)]
      .filter(([name]) => !manifest().includes(name))
      .map(([, name]) => name);
    expect(added.sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'WAKE_LOCK',
    ]);
  });

  test('Firebase does not start by itself', () => {
    expect(manifest()).toContain('"firebase_messaging_auto_init_enabled" android:value="false"');
    expect(manifest()).toContain('"firebase_analytics_collection_enabled" android:value="false"');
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
      'raw/go.wav',
      'drawable-xxhdpi/notification_icon.png',
      'drawable-xxhdpi/splashscreen_logo.png',
      'drawable-night-xxhdpi/splashscreen_logo.png',
    ];
    expect(resources.filter((path) => !has(`app/src/main/res/${path}`))).toEqual([]);
  });
} else {
  const keys = (path) => [...read(path).matchAll(/<key>(.*?)<\/key>/g)].map(([, key]) => key);

  test('iOS gives a purpose for each linked API, with no push entitlement or background mode', () => {
    expect(
      keys('Everyday/Info.plist').filter((key) => /UsageDescription|UIBackgroundModes/.test(key)),
    ).toEqual([
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(keys('Everyday/Everyday.entitlements').sort()).toEqual([
      'com.apple.developer.usernotifications.time-sensitive',
      'com.apple.security.application-groups',
    ]);
  });

  test('a build for a free Apple ID leaves out the entitlement that it cannot sign', () => {
    const config = expo('cli', ['config', '--json'], { FREE_APPLE_ID: '1' });
    expect(JSON.parse(config).ios.entitlements).toEqual({});
  });

  test('iOS launches through a scene, as Xcode 27 requires', () => {
    expect(keys('Everyday/Info.plist')).toContain('UIApplicationSceneManifest');
  });

  test('iOS has the Live Activity and its extension', () => {
    expect(read('Everyday/Info.plist')).toMatch(/<key>NSSupportsLiveActivities<\/key>\s*<true\/>/);
    expect(read('ExpoWidgetsTarget/index.swift')).toContain('WidgetLiveActivity()');
    expect(read('ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements')).toContain(
      `group.${identifier}`,
    );
  });

  test('iOS links the local module, and not the library that would take over its alerts', () => {
    const { modules } = linked('resolve', 'apple');
    expect(modules.flatMap(({ pods }) => pods.map(({ podName }) => podName))).toEqual(
      expect.arrayContaining(['EverydaySystem', 'ExpoWidgets']),
    );
    expect(linked('react-native-config', 'ios').dependencies).not.toHaveProperty(
      'react-native-notify-kit',
    );
  });

  test('the app’s release build writes a source map, which strips its bytecode', () => {
    const withMap = read('Everyday.xcodeproj/project.pbxproj')
      .match(/isa = XCBuildConfiguration;[^]*?name = \w+;/g)
      .filter((settings) => settings.includes('SOURCEMAP_FILE = "$(PROJECT_DIR)/'));
    expect(withMap).toEqual([expect.stringMatching(/Everyday\/Info\.plist[^]*name = Release/)]);
    expect(readFileSync('node_modules/react-native/scripts/react-native-xcode.sh', 'utf8')).toMatch(
      /\$SOURCEMAP_FILE[^]*-output-source-map/,
    );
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
