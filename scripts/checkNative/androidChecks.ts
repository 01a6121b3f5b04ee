import { listMergedPermissions, listRemovedPermissions } from './androidPermissions';
import { type CheckResults, hasFile, readText } from './projectFiles';
import { dependencies } from '../../package.json';

const EXPECTED_RELEASE_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

/** Must be removed explicitly, because a Maven dependency's manifest may declare them. */
const BLOCKED_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
];

const RESOURCE_PATHS = [
  'mipmap-xxxhdpi/ic_launcher_foreground.webp',
  'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
  'drawable-xxxhdpi/notification_icon.png',
  'drawable-xxxhdpi/splashscreen_logo.png',
  'raw/timer_chime.wav',
];

function readLibraryManifests(projectDirectory: string): string[] {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => hasFile(projectDirectory, manifestPath))
    .map((manifestPath) => readText(projectDirectory, manifestPath));
}

export function checkAndroidProject(projectDirectory: string): CheckResults {
  const readFile = (relativePath: string) => readText(projectDirectory, `android/${relativePath}`);
  const manifest = readFile('app/src/main/AndroidManifest.xml');
  const releaseManifests = [
    readFile('app/src/release/AndroidManifest.xml'),
    manifest,
    ...readLibraryManifests(projectDirectory),
  ];
  const releasePermissions = listMergedPermissions(releaseManifests);
  const removedPermissions = listRemovedPermissions(releaseManifests);
  const extractionRules = readFile('app/src/main/res/xml/data_extraction_rules.xml');
  const excludesDatabase = (section: string) =>
    new RegExp(`<${section}>.*<exclude domain="database".*</${section}>`, 's').test(
      extractionRules,
    );

  return {
    'Android: the application id is app.askesis': readFile('app/build.gradle').includes(
      "applicationId 'app.askesis'",
    ),
    [`Android: the release permissions are the expected ones (${releasePermissions.join(', ')})`]:
      releasePermissions.join() === EXPECTED_RELEASE_PERMISSIONS.join(),
    'Android: the release blocks internet, microphone, storage, overlay and push':
      BLOCKED_PERMISSIONS.every((name) => removedPermissions.includes(name)),
    'Android: debug builds keep INTERNET': listMergedPermissions([manifest]).includes(
      'android.permission.INTERNET',
    ),
    'Android: Bluetooth scans are not for location': manifest.includes('"neverForLocation"'),
    'Android: there is no foreground service': !manifest.includes('foregroundServiceType'),
    'Android: cloud backup is off':
      manifest.includes('android:allowBackup="false"') && excludesDatabase('cloud-backup'),
    'Android: device transfer is off':
      manifest.includes('"@xml/data_extraction_rules"') && excludesDatabase('device-transfer'),
    'Android: the storage total is 200 MB': /^AsyncStorage_db_size_in_MB=200$/m.test(
      readFile('gradle.properties'),
    ),
    'Android: the interface is dark': /user_interface_style[^>]*>dark</.test(
      readFile('app/src/main/res/values/strings.xml'),
    ),
    'Android: the icons, splash and chime are resources': RESOURCE_PATHS.every((resourcePath) =>
      hasFile(projectDirectory, `android/app/src/main/res/${resourcePath}`),
    ),
  };
}
