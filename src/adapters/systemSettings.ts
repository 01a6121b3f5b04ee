import { Linking, Platform } from 'react-native';

import type { SystemSettings } from '../services/systemSettings';

const ANDROID_12_API_LEVEL = 31;

function openAppSettings(): void {
  void Linking.openSettings();
}

function openExactAlarmSettings(): void {
  Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(openAppSettings);
}

const needsExactAlarmPermission =
  Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;

export const systemSettings: SystemSettings = {
  openAppSettings,
  openExactAlarmSettings: needsExactAlarmPermission ? openExactAlarmSettings : null,
};
