import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { hues, schemes } from './constants/palette';

const identifier = 'app.everydaytools.everyday';
// A free Apple ID cannot sign the entitlement that lets an alert ring through a Focus.
const freeAppleId = process.env.FREE_APPLE_ID === '1';

const config: ExpoConfig = {
  name: 'Everyday',
  slug: 'everyday-life-tools',
  version: '1.1.0',
  scheme: 'everyday',
  // The stopwatch's big display works in landscape, so every screen does.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  updates: { enabled: false },
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: freeAppleId
      ? {}
      : { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: identifier,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
      backgroundColor: schemes.light.background,
    },
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    './plugins/with-local-alarms.ts',
    './plugins/with-stripped-bytecode.ts',
    // Built with Xcode 27, an app without scenes stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-widgets',
      { bundleIdentifier: `${identifier}.stopwatch`, groupIdentifier: `group.${identifier}` },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 200,
        backgroundColor: schemes.light.background,
        dark: {
          image: './assets/images/splash-dark.png',
          backgroundColor: schemes.dark.background,
        },
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification.png',
        color: hues.pink.shadow,
        sounds: ['./assets/sounds/timer_alarm.wav', './assets/sounds/go.wav'],
      },
    ],
    // The App Store wants a purpose for every API that a library links, even one never called.
    [
      'expo-audio',
      {
        microphonePermission: 'Everyday only plays alarms and beeps. It never uses the microphone.',
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-media-library',
      {
        granularPermissions: [],
        photosPermission:
          'Everyday only adds the QR codes that you save. It never reads your photos.',
        savePhotosPermission: 'Everyday adds a QR code to Photos when you tap Save to Photos.',
      },
    ],
  ],
};

export default config;
