import type { RecordState } from './recordStore';
import { type IsoDate, type IsoMonth, toIsoMonth } from '../domain/dates';
import { memoizeByIdentity } from '../domain/memoize';
import {
  type DatedRecords,
  type DatedType,
  EMPTY_DATED_RECORDS,
  filterByDate,
  listOldestFirst,
  type RecordList,
} from '../domain/records';
import type { Settings } from '../domain/settings';

/** Undefined before first launch is complete, and after an erase. */
export function selectSettings(state: RecordState): Settings | undefined {
  return state.undated.settings[0];
}

/** Empty for a month that has not loaded. */
export function selectMonth(state: RecordState, month: IsoMonth): DatedRecords {
  return state.months.get(month) ?? EMPTY_DATED_RECORDS;
}

export function selectDayRecords<Type extends DatedType>(
  state: RecordState,
  type: Type,
  date: IsoDate,
): RecordList<Type> {
  return filterByDate(selectMonth(state, toIsoMonth(date))[type], date);
}

/** Sorts once per change, however many selectors run. */
const listNewestFirst = memoizeByIdentity((months: RecordState['months']) =>
  listOldestFirst(months).reverse(),
);

/** One list per loaded month, newest month first. A list keeps its identity until it changes. */
export function selectMonthlyLists<Type extends DatedType>(
  state: RecordState,
  type: Type,
): RecordList<Type>[] {
  return listNewestFirst(state.months).map((records) => records[type]);
}

export function selectIsHistoryLoaded(state: RecordState): boolean {
  return state.pendingMonths.length === 0;
}
