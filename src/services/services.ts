import type { ComponentType } from 'react';

import type { AppLifecycle } from './appLifecycle';
import type { DateTimePickerProps } from './dateTimePicker';
import type { Feedback } from './feedback';
import type { FileExchange } from './fileExchange';
import type { KeyValueStorage } from './keyValueStorage';
import type { Notifier } from './notifier';
import type { SystemSettings } from './systemSettings';

/** Everything that the app needs from the platform. An entry point supplies the implementations. */
export interface Services {
  storage: KeyValueStorage;
  notifier: Notifier;
  appLifecycle: AppLifecycle;
  feedback: Feedback;
  fileExchange: FileExchange;
  systemSettings: SystemSettings;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  createId: () => string;
}
