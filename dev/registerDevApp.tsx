import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { appLifecycle } from '../src/adapters/appLifecycle';
import { createFeedback } from '../src/adapters/feedback';
import { registerApp } from '../src/registerApp';
import { FakeDateTimePicker } from './fakes/FakeDateTimePicker';
import { fakeFileExchange } from './fakes/fileExchange';
import { DevMenu } from './menu/DevMenu';
import { createStandIns } from './menu/standIns';

export function registerDevApp(): void {
  const standIns = createStandIns(AsyncStorage, appLifecycle);
  registerApp(
    {
      ...standIns.services,
      feedback: createFeedback(),
      fileExchange: fakeFileExchange,
      DateTimePicker: FakeDateTimePicker,
      createId: randomUUID,
    },
    <DevMenu standIns={standIns} />,
  );
}
