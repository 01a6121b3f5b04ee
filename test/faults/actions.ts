import fc from 'fast-check';

import { toRestoredRecords } from '../../src/domain/backup';
import { MINUTE_MS } from '../../src/domain/dates';
import { flattenRecords, type RecordSet } from '../../src/domain/records';
import type { Reminder } from '../../src/domain/reminders';
import type { AppContext } from '../../src/store/appContext';
import { eraseAllData, restoreBackup } from '../../src/store/backup';
import { updateDayEntry } from '../../src/store/dayEntries';
import { deleteMeal, saveMeal } from '../../src/store/meals';
import { completeOnboarding } from '../../src/store/onboarding';
import { setBookmarked } from '../../src/store/readings';
import { deleteReminder, saveReminder } from '../../src/store/reminders';
import { deleteSet, logSet } from '../../src/store/setLogs';
import { endTimer, getTimer, startTimer } from '../../src/store/timer';
import { BACKUP_V1 } from '../backups';
import { buildMeal, TODAY } from '../records';

/** What the user has entered, by record. Undefined stands for an absent record. */
export type Model = Record<string, unknown>;

export interface Action {
  run: () => Promise<void>;
  /** The expected changes in write order. A failed action may have made any prefix of them. */
  changes: ((model: Model) => Model)[];
}

export interface ActionInput {
  date: string;
  /** Selects one of a few records, so that actions edit and delete each other's. */
  variant: number;
  /** Unique within a sequence. */
  serialNumber: number;
}

type ActionFactory = (app: AppContext, input: ActionInput) => Action;

export const PROGRAMME_START = '2026-11-01';
const TARGET = { exerciseId: 'glute-bridge', sets: 3, reps: '10', loadHint: null, restSeconds: 60 };

export function toModel(records: RecordSet): Model {
  return Object.fromEntries<unknown>([
    ...records.settings.map(() => ['settings', true] as const),
    ...records.timer.map(() => ['timer', true] as const),
    ...records.bookmark.map(({ readingId }) => [`bookmark/${readingId}`, true] as const),
    ...records.reminder.map(({ id, label }) => [`reminder/${id}`, label] as const),
    ...records.mealLog.map(({ id, description }) => [`meal/${id}`, description] as const),
    ...records.setLog.map(
      ({ exerciseId, setNo, reps }) => [`${exerciseId}/${setNo}`, reps] as const,
    ),
    ...records.practiceLog.map(({ id }) => [`practice/${id}`, true] as const),
    ...records.dayEntry.map(({ date, reflection }) => [date, reflection || undefined] as const),
  ]);
}

function setValue(key: string, value: unknown) {
  return (model: Model): Model => ({ ...model, [key]: value });
}

function buildVariantMeal({ date, variant, serialNumber }: ActionInput) {
  return buildMeal({ id: `${date}-${variant}`, date, description: `Meal ${serialNumber}` });
}

function buildVariantReminder({ variant, serialNumber }: ActionInput): Reminder {
  return {
    id: `reminder-${variant}`,
    time: `1${variant}:00`,
    weekdays: [1],
    label: `Reminder ${serialNumber}`,
    enabled: true,
    schedulingFailed: false,
  };
}

export const ACTION_FACTORIES = {
  completeOnboarding: (app) => ({
    run: () =>
      completeOnboarding(
        app,
        { language: 'en', level: 'beginner', programmeStart: PROGRAMME_START },
        [],
      ),
    changes: [setValue('settings', true)],
  }),
  saveMeal(app, input) {
    const meal = buildVariantMeal(input);
    return {
      run: () => saveMeal(app, meal),
      changes: [setValue(`meal/${meal.id}`, meal.description)],
    };
  },
  deleteMeal(app, input) {
    const meal = buildVariantMeal(input);
    return { run: () => deleteMeal(app, meal), changes: [setValue(`meal/${meal.id}`, undefined)] };
  },
  writeReflection: (app, { date, serialNumber }) => ({
    run: () => updateDayEntry(app, date, { reflection: `Text ${serialNumber}` }),
    changes: [setValue(date, `Text ${serialNumber}`)],
  }),
  saveReminder(app, input) {
    const reminder = buildVariantReminder(input);
    return {
      run: () => saveReminder(app, reminder),
      changes: [setValue(`reminder/${reminder.id}`, reminder.label)],
    };
  },
  deleteReminder(app, input) {
    const { id } = buildVariantReminder(input);
    return { run: () => deleteReminder(app, id), changes: [setValue(`reminder/${id}`, undefined)] };
  },
  setBookmark(app, { variant, serialNumber }) {
    const isBookmarked = serialNumber % 3 > 0;
    return {
      run: () => setBookmarked(app, variant, isBookmarked),
      changes: [setValue(`bookmark/${variant}`, isBookmarked || undefined)],
    };
  },
  logSet(app, { date, variant, serialNumber }) {
    const { programmeStart = date } = app.records.state.getState().undated.settings[0] ?? {};
    const values = { reps: variant, loadKg: null, durationSeconds: null };
    return {
      run: () => logSet(app, date < programmeStart ? TODAY : date, TARGET, serialNumber, values),
      changes: [setValue(`${TARGET.exerciseId}/${serialNumber}`, variant)],
    };
  },
  deleteSet(app) {
    const set = flattenRecords(app.records.state.getState()).setLog.at(-1);
    return {
      run: async () => set && deleteSet(app, set),
      changes: set ? [setValue(`${set.exerciseId}/${set.setNo}`, undefined)] : [],
    };
  },
  startTimer: (app) => ({
    run: () => startTimer(app, 'box-breathing', 20),
    changes: getTimer(app) ? [] : [setValue('timer', true)],
  }),
  endTimer(app) {
    const timer = getTimer(app);
    jest.setSystemTime(Date.now() + MINUTE_MS);
    return {
      run: () => endTimer(app),
      changes: timer ? [setValue(`practice/${timer.id}`, true), setValue('timer', undefined)] : [],
    };
  },
  restoreBackup: (app) => ({
    run: () => restoreBackup(app, BACKUP_V1),
    changes: [() => toModel(toRestoredRecords(BACKUP_V1))],
  }),
  eraseAllData: (app) => ({ run: () => eraseAllData(app), changes: [() => ({})] }),
} satisfies Record<string, ActionFactory>;

export type ActionName = keyof typeof ACTION_FACTORIES;

export const actionArbitrary = fc.record({
  name: fc.constantFrom(...(Object.keys(ACTION_FACTORIES) as ActionName[])),
  date: fc.constantFrom('2026-11-20', '2026-12-31', TODAY),
  variant: fc.integer({ min: 1, max: 3 }),
});
