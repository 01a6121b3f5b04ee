import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type ClockState, createClockStore } from './clock';
import { RecordStore } from './recordStore';
import { createTaskQueue, type Enqueue } from './scheduling';
import type { IsoDate, Timestamp } from '../domain/dates';
import { INITIAL_RING_STATE, type RingState } from '../domain/ring';
import type { SetDrafts } from '../domain/setInput';
import { createI18n } from '../i18n/createI18n';
import type { NotificationPermission } from '../services/notifier';
import type { Services } from '../services/services';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
  /** An error stays until it is dismissed. */
  isError?: boolean;
}

export interface RestCountdown {
  sessionDate: IsoDate;
  startedAt: Timestamp;
  endsAt: Timestamp;
}

/** Typed sets by date and exercise. They outlive the Session screen, and are not stored. */
export type SetDraftState = Readonly<Record<string, SetDrafts>>;

/** The stores and services of one running app. Actions take it as their first parameter. */
export interface AppContext {
  services: Services;
  i18n: I18n;
  records: RecordStore;
  clock: StoreApi<ClockState>;
  toast: StoreApi<Toast | null>;
  restCountdown: StoreApi<RestCountdown | null>;
  pendingSets: StoreApi<SetDraftState>;
  notificationPermission: StoreApi<NotificationPermission>;
  ring: StoreApi<RingState>;
  /** Serializes actions that make several dependent writes or Notifier calls. Not re-entrant. */
  runExclusive: Enqueue;
}

export function createAppContext(services: Services): AppContext {
  return {
    services,
    i18n: createI18n(),
    records: new RecordStore(services.storage),
    clock: createClockStore(services.appLifecycle),
    toast: createStore<Toast | null>(() => null),
    restCountdown: createStore<RestCountdown | null>(() => null),
    pendingSets: createStore(() => ({})),
    notificationPermission: createStore<NotificationPermission>(() => 'undetermined'),
    ring: createStore(() => INITIAL_RING_STATE),
    runExclusive: createTaskQueue(),
  };
}
