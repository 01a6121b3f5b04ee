import type * as SystemSettingsModule from './systemSettings';

const linking = { openSettings: jest.fn(), sendIntent: jest.fn() };

/** The adapter reads `Platform` on import, so each test imports it again. */
function loadAdapter(OS: string, Version: number | string) {
  jest.resetModules();
  jest.doMock('react-native', () => ({ Linking: linking, Platform: { OS, Version } }));
  return jest.requireActual<typeof SystemSettingsModule>('./systemSettings').systemSettings;
}

beforeEach(() => {
  linking.openSettings.mockReset();
  linking.sendIntent.mockReset().mockResolvedValue(undefined);
});

test.each([
  ['ios', '26.0'],
  ['android', 30],
])('%s %s has no exact-alarm setting', (platform, version) => {
  expect(loadAdapter(platform, version).openExactAlarmSettings).toBeNull();
});

test('Android 12 opens the exact-alarm setting by intent', () => {
  loadAdapter('android', 31).openExactAlarmSettings?.();

  expect(linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});

test('the app settings open when no activity handles the intent', async () => {
  linking.sendIntent.mockRejectedValue(new Error('Could not launch Intent'));
  loadAdapter('android', 34).openExactAlarmSettings?.();
  await Promise.resolve();

  expect(linking.openSettings).toHaveBeenCalled();
});
