import { type CheckResults, hasFile, readText } from './projectFiles';

const PURPOSE_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSMicrophoneUsageDescription',
];

const RESOURCE_PATHS = [
  'Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
  'Images.xcassets/SplashScreenLogo.imageset/image@3x.png',
  'timer_chime.wav',
];

function findPlistString(plist: string, key: string): string | undefined {
  return new RegExp(`<key>${key}</key>\\s*<string>(.+)</string>`).exec(plist)?.[1];
}

function isPlistFlagSet(plist: string, key: string): boolean {
  return new RegExp(`<key>${key}</key>\\s*<true/>`).test(plist);
}

function findLocalizedString(stringsFile: string, key: string): string | undefined {
  return new RegExp(`${key} = "(.+)";`).exec(stringsFile)?.[1];
}

export function checkIosProject(projectDirectory: string): CheckResults {
  const readFile = (relativePath: string) => readText(projectDirectory, `ios/${relativePath}`);
  const xcodeProject = readFile('Askesis.xcodeproj/project.pbxproj');
  const infoPlist = readFile('Askesis/Info.plist');
  const entitlements = readFile('Askesis/Askesis.entitlements');
  const englishStrings = readFile('Askesis/Supporting/en.lproj/InfoPlist.strings');
  const germanStrings = readFile('Askesis/Supporting/de.lproj/InfoPlist.strings');

  function isPurposeTranslated(key: string): boolean {
    const english = findLocalizedString(englishStrings, key);
    const german = findLocalizedString(germanStrings, key);
    return (
      Boolean(english && german) &&
      english !== german &&
      english === findPlistString(infoPlist, key)
    );
  }

  return {
    'iOS: the bundle identifier is app.askesis':
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.askesis"?;/.test(xcodeProject),
    'iOS: the target is iPhone only': /TARGETED_DEVICE_FAMILY = "?1"?;/.test(xcodeProject),
    'iOS: the interface is dark': findPlistString(infoPlist, 'UIUserInterfaceStyle') === 'Dark',
    'iOS: there is no push entitlement': !entitlements.includes('aps-environment'),
    'iOS: HealthKit is entitled without background delivery':
      isPlistFlagSet(entitlements, 'com.apple.developer.healthkit') &&
      !entitlements.includes('background-delivery'),
    'iOS: there is no background mode': !infoPlist.includes('UIBackgroundModes'),
    'iOS: cloud backup is off':
      isPlistFlagSet(infoPlist, 'RCTAsyncStorageExcludeFromBackup') &&
      !/icloud/i.test(entitlements),
    'iOS: every purpose string exists in English and German':
      PURPOSE_KEYS.every(isPurposeTranslated),
    'iOS: the icon, splash and chime are resources': RESOURCE_PATHS.every((resourcePath) =>
      hasFile(projectDirectory, `ios/Askesis/${resourcePath}`),
    ),
  };
}
