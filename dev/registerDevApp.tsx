import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { appLifecycle } from '../src/adapters/appLifecycle';
import { createFeedback } from '../src/adapters/feedback';
import { registerApp } from '../src/registerApp';
import { FakeDateTimePicker } from './fakes/FakeDateTimePicker';
import { fakeFileExchange } from './fakes/fileExchange';
import { createFakeNotifier } from '../test/fakes/notifier';

export function registerDevApp(): void {
  registerApp({
    storage: AsyncStorage,
    notifier: createFakeNotifier(),
    appLifecycle,
    feedback: createFeedback(),
    fileExchange: fakeFileExchange,
    systemSettings: { openAppSettings: () => undefined, openExactAlarmSettings: null },
    DateTimePicker: FakeDateTimePicker,
    createId: randomUUID,
  });
}
