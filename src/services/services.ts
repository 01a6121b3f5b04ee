import type { ComponentType } from 'react';

import type { AppLifecycle } from './appLifecycle';
import type { DateTimePickerProps } from './dateTimePicker';
import type { Feedback } from './feedback';
import type { FileExchange } from './fileExchange';
import type { HealthSource } from './healthSource';
import type { KeyValueStorage } from './keyValueStorage';
import type { Notifier } from './notifier';
import type { RingLink } from './ringLink';
import type { SystemSettings } from './systemSettings';

/** Everything that the app needs from the platform. An entry point supplies the implementations. */
export interface Services {
  storage: KeyValueStorage;
  notifier: Notifier;
  /** Null on Android, which has no Apple Health. */
  healthSource: HealthSource | null;
  ringLink: RingLink;
  appLifecycle: AppLifecycle;
  feedback: Feedback;
  fileExchange: FileExchange;
  systemSettings: SystemSettings;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  createId: () => string;
}
