import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { appLifecycle } from './src/adapters/appLifecycle';
import { createFeedback } from './src/adapters/feedback';
import { fileExchange } from './src/adapters/fileExchange';
import { createHealthSource } from './src/adapters/healthSource';
import { NativeDateTimePicker } from './src/adapters/NativeDateTimePicker';
import { createNotifier } from './src/adapters/notifier';
import { createRingLink } from './src/adapters/ring/ringLink';
import { systemSettings } from './src/adapters/systemSettings';
import { registerApp } from './src/registerApp';

registerApp({
  storage: AsyncStorage,
  notifier: createNotifier(),
  healthSource: createHealthSource(),
  ringLink: createRingLink(),
  appLifecycle,
  feedback: createFeedback(),
  fileExchange,
  systemSettings,
  DateTimePicker: NativeDateTimePicker,
  createId: randomUUID,
});
