import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useApp } from './useApp';
import { type IsoDate, type IsoMonth, toIsoMonth } from '../domain/dates';
import type { DatedType, RecordList } from '../domain/records';
import type { Settings } from '../domain/settings';
import { isTaskDone, type Task } from '../domain/tasks';
import type { RecordState } from '../store/recordStore';
import { selectDayRecords, selectMonth, selectSettings } from '../store/selectors';

/** Re-renders when the selected value changes. Arrays and objects are compared one level deep. */
export function useRecords<Selected>(selector: (state: RecordState) => Selected): Selected {
  return useStore(useApp().records.state, useShallow(selector));
}

/** For screens under `app/(main)`, which only mount while settings exist. */
export function useSettings(): Settings {
  const settings = useRecords(selectSettings);
  if (!settings) throw new Error('useSettings requires a stored settings record');
  return settings;
}

/** Loads `months` ahead of the background history, and returns whether all have loaded. */
export function useLoadedMonths(months: readonly IsoMonth[]): boolean {
  const { records } = useApp();
  const pendingMonth = useRecords((state) =>
    months.find((month) => state.pendingMonths.includes(month)),
  );
  useEffect(() => {
    if (pendingMonth) void records.loadMonth(pendingMonth);
  }, [records, pendingMonth]);
  return pendingMonth === undefined;
}

export function useLoadedDay(date: IsoDate): boolean {
  return useLoadedMonths([toIsoMonth(date)]);
}

/** Empty until the month has loaded; see `useLoadedDay`. */
export function useDayRecords<Type extends DatedType>(type: Type, date: IsoDate): RecordList<Type> {
  return useRecords((state) => selectDayRecords(state, type, date));
}

export function useIsTaskDone(task: Task, date: IsoDate): boolean {
  return useRecords((state) => isTaskDone(task, selectMonth(state, toIsoMonth(date)), date));
}

export function useHasSettings(): boolean {
  return useRecords((state) => selectSettings(state) !== undefined);
}
