import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

// Without these, Android may ring a 20-minute timer 15 minutes late. Android 12 uses the second.
const exactAlarmPermissions = [
  { $: { 'android:name': 'android.permission.USE_EXACT_ALARM' } },
  {
    $: {
      'android:name': 'android.permission.SCHEDULE_EXACT_ALARM',
      'android:maxSdkVersion': '32',
      // react-native-notify-kit asks for it on every version.
      'tools:node': 'replace',
    },
  },
];

const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const others = (manifest['uses-permission'] ?? []).filter(
      ({ $ }) => !$['android:name'].endsWith('_EXACT_ALARM'),
    );
    manifest['uses-permission'] = [...others, ...exactAlarmPermissions];
    return mod;
  });

const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

// expo-notifications links firebase-messaging, which must never start by itself.
const withoutFirebase: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(mod.modResults);
    for (const name of [
      'firebase_messaging_auto_init_enabled',
      'firebase_analytics_collection_enabled',
    ])
      addMetaDataItemToMainApplication(application, name, 'false');
    return mod;
  });

/** List it first: mods run last to first, and this undoes the push entitlement that others add. */
const withLocalAlarms: ConfigPlugin = (config) =>
  withoutFirebase(withoutPush(withExactAlarms(config)));

export default withLocalAlarms;
