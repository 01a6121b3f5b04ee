export interface SystemSettings {
  openAppSettings: () => void;
  /** Null where reminders need no exact-alarm permission: on iOS and before Android 12. */
  openExactAlarmSettings: (() => void) | null;
}
