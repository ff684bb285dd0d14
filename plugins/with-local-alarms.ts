import { withAndroidManifest, withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

// Without these, Android may ring a 20-minute timer 15 minutes late. Android 12 uses the second.
const exactAlarmPermissions = [
  { $: { 'android:name': 'android.permission.USE_EXACT_ALARM' } },
  {
    $: { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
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

/** List it before expo-notifications: mods run last to first, and this undoes one of theirs. */
const withLocalAlarms: ConfigPlugin = (config) => withoutPush(withExactAlarms(config));

export default withLocalAlarms;
